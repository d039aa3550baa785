import { execFileSync } from 'node:child_process';
import { mergePermissions, readManifest } from './support/androidManifest';
import { PROJECT_ROOT, readXml } from './support/projectFiles';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'config'],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  ),
);
const libraries = Object.values(config.dependencies);

test('the CLI finds the Android application and its activity', () => {
  expect(config.project.android).toMatchObject({
    applicationId: 'app.tapsince',
    packageName: 'app.tapsince',
    mainActivity: '.MainActivity',
  });
});

test.each(['android', 'ios'])('every native library links on %s', platform => {
  const unlinkedLibraries = libraries.filter(
    library => !library.platforms[platform],
  );

  expect(libraries).not.toHaveLength(0);
  expect(unlinkedLibraries).toEqual([]);
});

test('the release permissions, libraries included, are NFC and VIBRATE', () => {
  const libraryDirectories = [
    `${config.reactNativePath}/ReactAndroid`,
    ...libraries.map(library => library.platforms.android.sourceDir),
  ];
  const manifests = [
    readManifest('release'),
    readManifest('main'),
    readManifest('linkHost'),
    ...libraryDirectories.map(directory =>
      readXml(`${directory}/src/main/AndroidManifest.xml`),
    ),
  ];

  expect(mergePermissions(manifests)).toEqual([
    'android.permission.NFC',
    'android.permission.VIBRATE',
  ]);
});
