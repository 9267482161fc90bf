import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Reports each of `appStates` to the listeners that are still subscribed. */
export async function changeAppState(...appStates: AppStateStatus[]) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  for (const appState of appStates) {
    const listeners = calls
      .filter((_, index) => !results[index]?.value.remove.mock.calls.length)
      .map(([, listener]) => listener);
    await act(async () => listeners.forEach(listener => listener(appState)));
  }
}
