import {
  AppState,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import notifee from 'react-native-notify-kit';
import { changeAppState } from '../../test/changeAppState';
import { createNativeBackgroundMonitor } from './createNativeBackgroundMonitor';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const NOTIFICATION = { channelName: 'Band', title: 'Title', body: 'Body' };
const nativeModule = { scheduleSyncJob: jest.fn(), cancelSyncJob: jest.fn() };
const checkPermission = jest.spyOn(PermissionsAndroid, 'check');

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeModules.BandMonitor = nativeModule;
  AppState.currentState = 'active';
  checkPermission.mockResolvedValue(true);
});

it('starts the foreground service and schedules the sync job', async () => {
  await createNativeBackgroundMonitor().start(NOTIFICATION);

  expect(nativeModule.scheduleSyncJob).toHaveBeenCalledTimes(1);
  expect(jest.mocked(notifee.displayNotification).mock.lastCall).toMatchObject([
    { title: 'Title', android: { asForegroundService: true } },
  ]);
});

it('starts no service without the Bluetooth permission', async () => {
  checkPermission.mockResolvedValue(false);

  await createNativeBackgroundMonitor().start(NOTIFICATION);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('defers the service until the app is visible', async () => {
  AppState.currentState = 'background';
  await createNativeBackgroundMonitor().start(NOTIFICATION);
  expect(notifee.displayNotification).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  await changeAppState('active');

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

it('cancels a job that an earlier process scheduled', async () => {
  await createNativeBackgroundMonitor().stop();

  expect(nativeModule.cancelSyncJob).toHaveBeenCalledTimes(1);
});
