import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Makes the back button work as on Android, until `jest.restoreAllMocks`. */
export function mockAndroidBack() {
  let listeners: BackListener[] = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.unshift(listener);
      return {
        remove: () =>
          (listeners = listeners.filter(other => other !== listener)),
      };
    });
  const event = {} as Parameters<BackListener>[0];
  return {
    exitApp: jest.spyOn(BackHandler, 'exitApp'),
    /** Calls the listeners, newest first, until one handles the press. */
    pressBack: () =>
      act(async () => void listeners.some(listener => listener(event))),
  };
}
