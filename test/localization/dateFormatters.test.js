import { createDateFormatters } from '../../src/localization/dateFormatters';

// A timestamp without an offset is local time, so these hold in any time zone.
const EVENING_MS = Date.parse('2027-01-07T20:41:00');
const PREVIOUS_YEAR_MS = Date.parse('2026-12-31T23:59:00');

const create12HourFormatters = language =>
  createDateFormatters(language, false);
const create24HourFormatters = language => createDateFormatters(language, true);
const parseLocalTime = time => Date.parse(`2027-01-07T${time}:00`);

test.each([
  ['en', 'Dec 31, 2026'],
  ['ja', '2026年12月31日'],
  ['zh-Hans', '2026年12月31日'],
  ['es', '31 dic. 2026'],
  ['hi', '३१ दिसंबर २०२६'],
  ['ar', '٣١ ديسمبر ٢٠٢٦'],
])('formatDate in %s returns "%s"', (language, expected) => {
  const { formatDate } = create12HourFormatters(language);

  expect(formatDate(PREVIOUS_YEAR_MS)).toBe(expected);
});

describe('with a 12-hour clock', () => {
  test.each([
    ['en', '00:05', '12:05 AM'],
    ['en', '12:05', '12:05 PM'],
    ['ja', '00:05', '午前0:05'],
    ['ja', '12:05', '午後0:05'],
    ['zh-Hans', '00:05', '凌晨12:05'],
    ['zh-Hans', '12:05', '中午12:05'],
    ['es', '00:05', '12:05 a.\u00A0m.'],
    ['es', '12:05', '12:05 p.\u00A0m.'],
    ['hi', '00:05', 'रात १२:०५'],
    ['hi', '12:05', 'दोपहर १२:०५'],
    ['ar', '00:05', '١٢:٠٥ ص'],
    ['ar', '12:05', '١٢:٠٥ م'],
  ])('formatTime in %s formats %s as "%s"', (language, time, expected) => {
    const { formatTime } = create12HourFormatters(language);

    expect(formatTime(parseLocalTime(time))).toBe(expected);
  });

  test.each([
    ['en', 'Jan 7, 2027, 8:41 PM'],
    ['ja', '2027年1月7日 午後8:41'],
    ['zh-Hans', '2027年1月7日 晚上8:41'],
    ['es', '7 ene. 2027, 8:41 p.\u00A0m.'],
    ['hi', '७ जनवरी २०२७, रात ८:४१'],
    ['ar', '٧ يناير ٢٠٢٧، ٨:٤١ م'],
  ])('formatDateTime in %s returns "%s"', (language, expected) => {
    const { formatDateTime } = create12HourFormatters(language);

    expect(formatDateTime(EVENING_MS)).toBe(expected);
  });
});

describe('with a 24-hour clock', () => {
  test.each([
    ['en', '00:05', '00:05'],
    ['ja', '12:05', '12:05'],
    ['zh-Hans', '20:41', '20:41'],
    ['es', '08:05', '08:05'],
    ['hi', '20:41', '२०:४१'],
    ['ar', '20:41', '٢٠:٤١'],
  ])('formatTime in %s formats %s as "%s"', (language, time, expected) => {
    const { formatTime } = create24HourFormatters(language);

    expect(formatTime(parseLocalTime(time))).toBe(expected);
  });

  test.each([
    ['en', 'Jan 7, 2027, 20:41'],
    ['ja', '2027年1月7日 20:41'],
    ['zh-Hans', '2027年1月7日 20:41'],
    ['es', '7 ene. 2027, 20:41'],
    ['hi', '७ जनवरी २०२७, २०:४१'],
    ['ar', '٧ يناير ٢٠٢٧، ٢٠:٤١'],
  ])('formatDateTime in %s returns "%s"', (language, expected) => {
    const { formatDateTime } = create24HourFormatters(language);

    expect(formatDateTime(EVENING_MS)).toBe(expected);
  });
});

test('formatDateTime accepts an ISO timestamp', () => {
  const { formatDateTime } = create24HourFormatters('en');
  const timestamp = new Date(EVENING_MS).toISOString();

  expect(formatDateTime(timestamp)).toBe('Jan 7, 2027, 20:41');
});

test.each([
  ['en', 'Thursday'],
  ['ja', '木曜日'],
  ['zh-Hans', '星期四'],
  ['es', 'Jueves'],
  ['hi', 'गुरुवार'],
  ['ar', 'الخميس'],
])('formatWeekday in %s returns "%s"', (language, expected) => {
  const { formatWeekday } = create12HourFormatters(language);

  expect(formatWeekday(EVENING_MS)).toBe(expected);
});

test.each([
  ['en', 'January 2027'],
  ['ja', '2027年1月'],
  ['zh-Hans', '2027年1月'],
  ['es', 'Enero de 2027'],
  ['hi', 'जनवरी २०२७'],
  ['ar', 'يناير ٢٠٢٧'],
])('formatMonth in %s returns "%s"', (language, expected) => {
  const { formatMonth } = create12HourFormatters(language);

  expect(formatMonth(EVENING_MS)).toBe(expected);
});

test.each([
  ['en', 'Jan 7'],
  ['ja', '1月7日'],
  ['zh-Hans', '1月7日'],
  ['es', '7 ene.'],
  ['hi', '७ जनवरी'],
  ['ar', '٧ يناير'],
])('formatShortDate in %s omits the current year', (language, expected) => {
  const { formatShortDate } = create12HourFormatters(language);

  expect(formatShortDate(EVENING_MS, EVENING_MS)).toBe(expected);
});

test('formatShortDate includes a year other than that of nowMs', () => {
  const { formatShortDate } = create12HourFormatters('en');

  expect(formatShortDate(PREVIOUS_YEAR_MS, EVENING_MS)).toBe('Dec 31, 2026');
});

test.each([
  ['en', 0],
  ['ja', 0],
  ['zh-Hans', 1],
  ['es', 1],
  ['hi', 0],
  ['ar', 6],
])('firstWeekday in %s is %i', (language, expected) => {
  expect(create12HourFormatters(language).firstWeekday).toBe(expected);
});

test.each([
  ['en', ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa']],
  ['ja', ['日', '月', '火', '水', '木', '金', '土']],
  ['zh-Hans', ['一', '二', '三', '四', '五', '六', '日']],
  ['es', ['lu', 'ma', 'mi', 'ju', 'vi', 'sá', 'do']],
  ['hi', ['र', 'सो', 'मं', 'बु', 'गु', 'शु', 'श']],
  ['ar', ['س', 'ح', 'ن', 'ث', 'ر', 'خ', 'ج']],
])('weekdayHeadings in %s start at firstWeekday', (language, expected) => {
  expect(create12HourFormatters(language).weekdayHeadings).toEqual(expected);
});

test('formatNumber uses the digits of the language', () => {
  expect(create12HourFormatters('hi').formatNumber(45)).toBe('४५');
});
