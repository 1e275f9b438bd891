import { format } from 'node:util';

// FlashList's own jestSetup.js is broken in 2.0.2. Fixed sizes let it lay out rows under Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1200 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1200 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A warning from React or a library fails the test that caused it.
for (const method of ['warn', 'error'] as const) {
  console[method] = (...values) => {
    throw new Error(`Unexpected console.${method}: ${format(...values)}`);
  };
}
