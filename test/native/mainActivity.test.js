import { readText } from './support/projectFiles';

const source = readText(
  'android/app/src/main/java/app/tapsince/MainActivity.kt',
);

function getSourceBeforeSuperCall(methodName) {
  return source.slice(
    source.indexOf(`override fun ${methodName}(`),
    source.indexOf(`super.${methodName}(`),
  );
}

describe.each(['onCreate', 'onNewIntent'])('%s', methodName => {
  test('checks for a launch from Recents before it calls super', () => {
    expect(getSourceBeforeSuperCall(methodName)).toContain(
      'isLaunchedFromHistory(intent)',
    );
  });

  test('removes the tag extra before it calls super', () => {
    expect(getSourceBeforeSuperCall(methodName)).toContain(
      'removeTagExtra(intent)',
    );
  });
});
