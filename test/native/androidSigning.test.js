import { readText } from './support/projectFiles';

test('the only signingConfig assignment selects the release key', () => {
  const buildScript = readText('android/app/build.gradle');

  expect(buildScript.match(/\bsigningConfig\b.*/g)).toEqual([
    'signingConfig = signingConfigs.findByName("release")',
  ]);
});

test('the committed Gradle properties hold no signing value', () => {
  expect(readText('android/gradle.properties')).not.toContain('TAPSINCE_');
});
