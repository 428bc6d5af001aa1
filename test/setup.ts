import { setUpTests } from 'react-native-reanimated';

import './seedPropertyTests';

setUpTests();

// The preset runs a frame every millisecond; a phone runs one every 16.
globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(jest.now()), 16);

// With motion reduced no animation repeats, so advancing the fake timers by hours stays fast.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A test that needs frames gives the view a context with `attachGlContext`.
jest.mock('expo-gl', () => ({ GLView: 'GLView' }));

// FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// A phone bundles the source of these two. Their CommonJS builds lack valid worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
);

// The draggable list calls InteractionManager. Every other deprecation is still reported.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual('react-native/Libraries/Utilities/warnOnce').default;
  return {
    __esModule: true,
    default: (key, message) => key === 'interaction-manager-deprecated' || warnOnce(key, message),
  };
});

// The package throws on import without its native module.
jest.mock('expo-video', () => jest.requireActual('./fakeExpoVideo'));
