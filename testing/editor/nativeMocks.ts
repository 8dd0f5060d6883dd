// expo-router's testing library installs Reanimated's own mock, which lacks these parts of its API.
jest.mock('react-native-reanimated/mock', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  return {
    ...mock,
    __esModule: true,
    useReducedMotion: () => false,
    useScrollOffset: () => mock.useSharedValue(0),
  };
});
