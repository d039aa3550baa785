// Builds each platform's release bundle and compiles it to Hermes bytecode.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
const MAX_BYTECODE_BYTE_COUNT = 5_200_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];
const HERMESC_PATHS = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName, filePath) {
  return path.join(
    require.resolve(`${packageName}/package.json`),
    '..',
    filePath,
  );
}

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

function checkSources(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources.filter(source => {
    const [directory] = path
      .relative(PROJECT_DIRECTORY, source)
      .split(path.sep);
    return DEVELOPMENT_DIRECTORIES.includes(directory);
  });
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code: ${developmentSources.join(', ')}`,
    );
  }
}

function checkSize(bytecodePath) {
  const byteCount = fs.statSync(bytecodePath).size;
  console.log(`${path.basename(bytecodePath)}: ${byteCount} bytes`);
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
    throw new Error(`${bytecodePath} exceeds ${MAX_BYTECODE_BYTE_COUNT} bytes`);
  }
}

// The flags are those of the Gradle and Xcode release builds.
function buildBytecode(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  checkSources(`${bundlePath}.map`);
  runCommand(
    resolvePackageFile('hermes-compiler', HERMESC_PATHS[process.platform]),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  checkSize(bytecodePath);
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBytecode('android');
buildBytecode('ios');
