import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { NOW_MS } from './records';

// Jest cannot load CSS; registerCSS supplies the compiled styles.
jest.mock('../../global.css', () => ({}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own Jest set-up fits 9 rows. This viewport fits 50.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({ width: 400, height: 3200 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 3200 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 64 }),
}));

let consoleSpies;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.clearAllMocks();
  setupAllComponents();
  registerCSS(process.env.COMPILED_CSS, { inlineRem: 16 });
  consoleSpies = ['error', 'warn'].map(level =>
    jest.spyOn(console, level).mockImplementation(),
  );
});

// A test that expects console output clears the spy after asserting on it.
afterEach(() => {
  expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
});
