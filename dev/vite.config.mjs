import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

// Rendering libraries ship their own web builds under these extensions.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.mjs',
  '.js',
  '.tsx',
  '.ts',
  '.jsx',
  '.json',
];
const WORKLET_PACKAGE_PATTERN =
  /node_modules\/react-native-(gesture-handler|reanimated|worklets)\//;

async function compileModule(source, id) {
  const [filename] = id.split('?');
  const isDependency = filename.includes('/node_modules/');
  const isScript = !id.startsWith('\0') && /\.jsx?$/.test(filename);
  if (!isScript || (isDependency && !WORKLET_PACKAGE_PATTERN.test(filename))) {
    return null;
  }
  const importSource = isDependency ? 'react' : 'nativewind';
  const { code, map } = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    plugins: [
      [
        '@babel/plugin-transform-react-jsx',
        { runtime: 'automatic', importSource },
      ],
      'react-native-worklets/plugin',
    ],
  });
  return { code, map };
}

/** Applies what Metro's Babel presets apply: NativeWind's JSX and worklets. */
const babelPlugin = { name: 'babel', enforce: 'pre', transform: compileModule };

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [babelPlugin],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
    mainFields: ['browser', 'module', 'main'],
  },
  css: { postcss: { plugins: [tailwindcss()] } },
  optimizeDeps: {
    include: ['nativewind/jsx-runtime'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      plugins: [babelPlugin],
    },
  },
  server: { host: '127.0.0.1', forwardConsole: false },
});
