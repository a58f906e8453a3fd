import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The preset mocks this string as a function.
AppState.currentState = 'active';
