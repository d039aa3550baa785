import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {
  getElements,
  isFileMissing,
  readJson,
  readText,
  readXml,
  resolvePath,
} from './support/projectFiles';

const DRAWABLE_DIRECTORY = 'android/app/src/main/res/drawable';
const ASSET_CATALOG = 'ios/Tapsince/Images.xcassets';
// Anti-aliasing differs slightly between builds of the SVG renderer.
const CHANNEL_TOLERANCE = 16;

async function countDifferentChannels(firstPath, secondPath) {
  const first = await sharp(firstPath).raw().toBuffer();
  const second = await sharp(secondPath).raw().toBuffer();
  return first.filter(
    (value, index) => Math.abs(value - second[index]) > CHANNEL_TOLERANCE,
  ).length;
}

describe('generateIcons', () => {
  let outputDirectory;

  beforeAll(() => {
    outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tapsince-icons-'));
    execFileSync(process.execPath, [
      resolvePath('scripts/generateIcons.js'),
      outputDirectory,
    ]);
  });

  afterAll(() => {
    fs.rmSync(outputDirectory, { recursive: true });
  });

  test.each([
    'ic_launcher_background.xml',
    'ic_launcher_foreground.xml',
    'splash_logo.xml',
  ])('reproduces the committed %s', fileName => {
    const filePath = path.join(DRAWABLE_DIRECTORY, fileName);

    expect(readText(path.join(outputDirectory, filePath))).toBe(
      readText(filePath),
    );
  });

  test.each([
    'AppIcon.appiconset/AppIcon.png',
    'SplashLogo.imageset/SplashLogo@2x.png',
    'SplashLogo.imageset/SplashLogo@3x.png',
  ])('reproduces the committed %s', async imagePath => {
    const filePath = path.join(ASSET_CATALOG, imagePath);

    const differenceCount = await countDifferentChannels(
      path.join(outputDirectory, filePath),
      resolvePath(filePath),
    );

    expect(differenceCount).toBe(0);
  });
});

test('the iOS icon is an opaque 1024 px square', async () => {
  const icon = sharp(
    resolvePath(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`),
  );

  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test.each(['AppIcon.appiconset', 'SplashLogo.imageset'])(
  'every image that %s lists exists',
  imageSet => {
    const directory = `${ASSET_CATALOG}/${imageSet}`;
    const { images } = readJson(`${directory}/Contents.json`);
    const imagePaths = images
      .filter(image => image.filename)
      .map(image => `${directory}/${image.filename}`);

    expect(imagePaths).not.toHaveLength(0);
    expect(imagePaths.filter(isFileMissing)).toEqual([]);
  },
);

test.each([
  ['image', 'imageset'],
  ['namedColor', 'colorset'],
])(
  'the %s of the launch screen is in the asset catalog',
  (tagName, extension) => {
    const storyboard = readXml('ios/Tapsince/LaunchScreen.storyboard');
    const name = getElements(storyboard, tagName)[0].getAttribute('name');

    expect(fs.readdirSync(resolvePath(ASSET_CATALOG))).toContain(
      `${name}.${extension}`,
    );
  },
);
