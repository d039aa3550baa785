import { readResource } from './support/androidResources';
import {
  getAttributes,
  getElements,
  readBytes,
  readPlist,
  readText,
} from './support/projectFiles';

test.each([
  ['res/font/reddit_sans_regular.ttf', 'RedditSans-Regular.ttf'],
  ['res/font/reddit_sans_medium.ttf', 'RedditSans-Medium.ttf'],
  ['res/font/reddit_sans_bold.ttf', 'RedditSans-Bold.ttf'],
  ['assets/fonts/OFL.txt', 'OFL.txt'],
])('the Android copy %s is identical to %s', (copyPath, sourceName) => {
  const copy = readBytes(`android/app/src/main/${copyPath}`);
  const source = readBytes(`assets/fonts/${sourceName}`);

  expect(copy.equals(source)).toBe(true);
});

test('the Android font family maps each weight to its file', () => {
  const fonts = getElements(readResource('font/reddit_sans.xml'), 'font');

  expect(fonts.map(getAttributes)).toMatchObject([
    { fontWeight: '400', font: '@font/reddit_sans_regular' },
    { fontWeight: '500', font: '@font/reddit_sans_medium' },
    { fontWeight: '700', font: '@font/reddit_sans_bold' },
  ]);
});

test('Android registers the font family as Reddit Sans', () => {
  const source = readText(
    'android/app/src/main/java/app/tapsince/MainApplication.kt',
  );

  expect(source).toContain(
    'addCustomFont(this, "Reddit Sans", R.font.reddit_sans)',
  );
});

test('iOS registers the three font files', () => {
  expect(readPlist('ios/Tapsince/Info.plist').UIAppFonts).toEqual([
    'RedditSans-Regular.ttf',
    'RedditSans-Medium.ttf',
    'RedditSans-Bold.ttf',
  ]);
});
