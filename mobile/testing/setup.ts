import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The real one draws late, once its font has loaded.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

configure({ asyncUtilTimeout: 3000 });

// No test waits for real time: `findBy…` and `advance` move this clock.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-06T03:00:00Z') });
});
