import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// The store's cache and the toast keep timers that would outlive a test file.
jest.useFakeTimers({ advanceTimers: true });
