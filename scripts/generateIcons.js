/**
 * Generates the app icons and splash logos from assets/icon.svg, which has a
 * square viewBox, one background rect, filled circles and stroked paths.
 *
 * Usage: node scripts/generateIcons.js [outputDirectory]
 */
const fs = require('node:fs');
const path = require('node:path');
const { DOMParser, XMLSerializer } = require('@xmldom/xmldom');
const sharp = require('sharp');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const SOURCE_PATH = path.join(PROJECT_ROOT, 'assets/icon.svg');
const ANDROID_DIRECTORY = 'android/app/src/main/res/drawable';
const IOS_DIRECTORY = 'ios/Tapsince/Images.xcassets';

const IOS_ICON_SIZE_PX = 1024;
const SPLASH_LOGO_SIZE_DP = 112;
// A launcher shows the central 72 dp of an adaptive icon's 108 dp layers.
const LAUNCHER_LAYOUT = { canvasSizeDp: 108, iconSizeDp: 72 };
const SPLASH_LAYOUT = { canvasSizeDp: 288, iconSizeDp: SPLASH_LOGO_SIZE_DP };

function readSourceSvg() {
  const source = fs.readFileSync(SOURCE_PATH, 'utf8');
  return new DOMParser().parseFromString(source, 'text/xml').documentElement;
}

function getElements(svg, tagName) {
  return Array.from(svg.getElementsByTagName(tagName));
}

function getViewBox(svg) {
  const [x, y, size] = svg.getAttribute('viewBox').split(' ').map(Number);
  return { centerX: x + size / 2, centerY: y + size / 2, size };
}

function getBackgroundColor(svg) {
  return getElements(svg, 'rect')[0].getAttribute('fill');
}

/** Vector drawables have no circle element, so a circle is two half arcs. */
function buildCirclePath(centerX, centerY, radius, fillColor) {
  const arc = `a${radius} ${radius} 0 1 0`;
  const diameter = 2 * radius;
  return {
    pathData: `M${centerX - radius} ${centerY}${arc} ${diameter} 0${arc} ${-diameter} 0z`,
    fillColor,
  };
}

function buildMarkPaths(svg) {
  const filledPaths = getElements(svg, 'circle').map(element =>
    buildCirclePath(
      Number(element.getAttribute('cx')),
      Number(element.getAttribute('cy')),
      Number(element.getAttribute('r')),
      element.getAttribute('fill'),
    ),
  );
  const strokedPaths = getElements(svg, 'path').map(element => ({
    pathData: element.getAttribute('d'),
    strokeColor: element.getAttribute('stroke'),
    strokeWidth: element.getAttribute('stroke-width'),
    strokeLineCap: element.getAttribute('stroke-linecap'),
  }));
  return [...filledPaths, ...strokedPaths];
}

function formatPathElement(attributes) {
  const attributeLines = Object.entries(attributes).map(
    ([name, value]) => `            android:${name}="${value}"`,
  );
  return `        <path\n${attributeLines.join('\n')} />`;
}

function formatVectorDrawable(paths, viewBox, { canvasSizeDp, iconSizeDp }) {
  const scale = iconSizeDp / viewBox.size;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvasSizeDp}dp"
    android:height="${canvasSizeDp}dp"
    android:viewportWidth="${canvasSizeDp}"
    android:viewportHeight="${canvasSizeDp}">
    <group
        android:scaleX="${scale}"
        android:scaleY="${scale}"
        android:translateX="${canvasSizeDp / 2 - viewBox.centerX * scale}"
        android:translateY="${canvasSizeDp / 2 - viewBox.centerY * scale}">
${paths.map(formatPathElement).join('\n')}
    </group>
</vector>`;
}

function formatColorDrawable(color) {
  return `<color xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="${color}" />`;
}

function writeFile(filePath, contents) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, contents);
}

function writeDrawable(filePath, xml) {
  const header = '<!-- Generated from assets/icon.svg by `npm run icons`. -->';
  writeFile(filePath, `${header}\n${xml}\n`);
}

function writeAndroidIcons(directory) {
  const svg = readSourceSvg();
  const viewBox = getViewBox(svg);
  const backgroundColor = getBackgroundColor(svg);
  const markPaths = buildMarkPaths(svg);
  const roundBackgroundPath = buildCirclePath(
    viewBox.centerX,
    viewBox.centerY,
    viewBox.size / 2,
    backgroundColor,
  );

  writeDrawable(
    path.join(directory, 'ic_launcher_background.xml'),
    formatColorDrawable(backgroundColor),
  );
  writeDrawable(
    path.join(directory, 'ic_launcher_foreground.xml'),
    formatVectorDrawable(markPaths, viewBox, LAUNCHER_LAYOUT),
  );
  writeDrawable(
    path.join(directory, 'splash_logo.xml'),
    formatVectorDrawable(
      [roundBackgroundPath, ...markPaths],
      viewBox,
      SPLASH_LAYOUT,
    ),
  );
}

function renderPng(svg, sizePx) {
  const sizedSvg = svg.cloneNode(true);
  sizedSvg.setAttribute('width', String(sizePx));
  sizedSvg.setAttribute('height', String(sizePx));
  const source = new XMLSerializer().serializeToString(sizedSvg);
  return sharp(Buffer.from(source)).png();
}

async function writeIosAppIcon(directory) {
  // App Store Connect rejects an icon that has an alpha channel.
  const image = renderPng(readSourceSvg(), IOS_ICON_SIZE_PX).removeAlpha();
  writeFile(
    path.join(directory, 'AppIcon.appiconset/AppIcon.png'),
    await image.toBuffer(),
  );
}

async function writeIosSplashLogos(directory) {
  const svg = readSourceSvg();
  const [background] = getElements(svg, 'rect');
  background.setAttribute('rx', String(getViewBox(svg).size / 2));

  for (const scale of [2, 3]) {
    writeFile(
      path.join(directory, `SplashLogo.imageset/SplashLogo@${scale}x.png`),
      await renderPng(svg, SPLASH_LOGO_SIZE_DP * scale).toBuffer(),
    );
  }
}

async function generateIcons(outputDirectory = PROJECT_ROOT) {
  writeAndroidIcons(path.join(outputDirectory, ANDROID_DIRECTORY));
  await writeIosAppIcon(path.join(outputDirectory, IOS_DIRECTORY));
  await writeIosSplashLogos(path.join(outputDirectory, IOS_DIRECTORY));
}

generateIcons(process.argv[2]);
