// The preset's mock is always light. The real hook follows the simulated phone.
jest.unmock('react-native/Libraries/Utilities/useColorScheme');

// The preset's mock lacks the commands that start Android's ripple.
require('react-native/Libraries/Components/View/ViewNativeComponent').Commands = {
  hotspotUpdate() {},
  setPressed() {},
};

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('expo-image', () => ({ Image: require('react-native').Image }));

// Nothing is laid out under Jest, so a list is told that it is 844 high, with rows of 60.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

// The library queues each query on the setImmediate that it finds as it loads. Given microtasks
// instead, a command of any length finishes within one `act`.
jest.mock('react-native-sqlite-storage', () => {
  const { setImmediate } = global;
  global.setImmediate = (task) => Promise.resolve().then(task);
  const library = jest.requireActual('react-native-sqlite-storage');
  global.setImmediate = setImmediate;
  return library;
});
