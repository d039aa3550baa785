import { createI18n } from '../../src/localization/createI18n';
import {
  describeTag,
  formatThreshold,
} from '../../src/localization/describeTag';
import { buildTag } from '../support/records';

const NOW_MS = Date.parse('2027-01-08T12:00:00.000Z');

const { t } = createI18n('en');

describe('describeTag', () => {
  test('describes a never-tapped tag without a threshold', () => {
    const tag = buildTag({ thresholdHours: null, lastTapAt: null });

    expect(describeTag(t, tag, NOW_MS)).toEqual({
      isOverdue: false,
      isInFuture: false,
      progressPercent: null,
      elapsedText: 'Never',
      dueText: null,
      statusSentence: 'Take medicine has never been tapped.',
    });
  });

  test('describes a never-tapped tag with a threshold as overdue', () => {
    const tag = buildTag({ thresholdHours: 12, lastTapAt: null });

    expect(describeTag(t, tag, NOW_MS)).toEqual({
      isOverdue: true,
      isInFuture: false,
      progressPercent: 100,
      elapsedText: 'Never',
      dueText: null,
      statusSentence: 'Take medicine has never been tapped and is overdue.',
    });
  });

  test('describes a tapped tag without a threshold', () => {
    const tag = buildTag({
      thresholdHours: null,
      lastTapAt: '2027-01-03T10:00:00.000Z',
    });

    expect(describeTag(t, tag, NOW_MS)).toEqual({
      isOverdue: false,
      isInFuture: false,
      progressPercent: null,
      elapsedText: '5 d 2 h',
      dueText: null,
      statusSentence: 'Take medicine was last tapped 5 days 2 hours ago.',
    });
  });

  test('describes a tag within its threshold', () => {
    const tag = buildTag({
      thresholdHours: 12,
      lastTapAt: '2027-01-08T08:48:00.000Z',
    });

    expect(describeTag(t, tag, NOW_MS)).toEqual({
      isOverdue: false,
      isInFuture: false,
      progressPercent: 26,
      elapsedText: '3 h 12 min',
      dueText: 'Due in 8 h',
      statusSentence:
        'Take medicine was last tapped 3 hours 12 minutes ago and is due in 8 hours.',
    });
  });

  test('describes a tag past its threshold', () => {
    const tag = buildTag({
      thresholdHours: 12,
      lastTapAt: '2027-01-07T22:55:00.000Z',
    });

    expect(describeTag(t, tag, NOW_MS)).toEqual({
      isOverdue: true,
      isInFuture: false,
      progressPercent: 100,
      elapsedText: '13 h 5 min',
      dueText: null,
      statusSentence:
        'Take medicine was last tapped 13 hours 5 minutes ago and is overdue.',
    });
  });

  test('describes a tag whose last tap is later than nowMs', () => {
    const tag = buildTag({
      thresholdHours: 12,
      lastTapAt: '2027-01-09T12:00:00.000Z',
    });

    expect(describeTag(t, tag, NOW_MS)).toEqual({
      isOverdue: false,
      isInFuture: true,
      progressPercent: 0,
      elapsedText: '0 min',
      dueText: null,
      statusSentence: 'The last tap of Take medicine is dated in the future.',
    });
  });

  test('rounds less than one remaining minute up to 1 min', () => {
    const tag = buildTag({
      thresholdHours: 12,
      lastTapAt: '2027-01-08T00:00:01.000Z',
    });

    expect(describeTag(t, tag, NOW_MS).dueText).toBe('Due in 1 min');
  });

  describe('in translation', () => {
    const tag = buildTag({
      name: 'Yoga',
      thresholdHours: 72,
      lastTapAt: '2027-01-06T08:00:00.000Z',
    });

    test.each([
      ['ja', 'あと20時間'],
      ['zh-Hans', '还剩20小时'],
      ['es', 'Vence en 20 h'],
      ['hi', '२० घं बाकी'],
      ['ar', 'بعد ٢٠ س'],
    ])('returns dueText in %s', (language, expected) => {
      const description = describeTag(createI18n(language).t, tag, NOW_MS);

      expect(description.dueText).toBe(expected);
    });

    test.each([
      ['ja', '「Yoga」の最後のタッチは2日4時間前で、期限まであと20時間です。'],
      ['zh-Hans', '“Yoga”上次打卡是在2天4小时前，将在20小时后到期。'],
      [
        'es',
        'El último toque de “Yoga” fue hace 2 días y 4 horas y el plazo vence en 20 horas.',
      ],
      [
        'hi',
        '“Yoga” पर आखिरी टैप २ दिन ४ घंटे पहले किया गया था और अगला २० घंटे में करना है।',
      ],
      [
        'ar',
        'آخر لمسة للوسم «\u2068Yoga\u2069» كانت قبل يومين و٤ ساعات، ويحين موعده بعد ٢٠ ساعة.',
      ],
    ])('returns statusSentence in %s', (language, expected) => {
      const description = describeTag(createI18n(language).t, tag, NOW_MS);

      expect(description.statusSentence).toBe(expected);
    });
  });
});

test.each([
  [null, 'short', 'None'],
  [12, 'short', '12 h'],
  [168, 'short', '1 w'],
  [null, 'long', 'No limit'],
  [24, 'long', 'Every day'],
  [72, 'long', 'Every 3 days'],
])(
  'formatThreshold formats %p hours in the %s width as "%s"',
  (thresholdHours, width, expected) => {
    expect(formatThreshold(t, thresholdHours, width)).toBe(expected);
  },
);
