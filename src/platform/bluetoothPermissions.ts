import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { BluetoothPermissions } from '../band/ble/createBleBandLink';

const ANDROID_12_API_LEVEL = 31;

/** iOS asks by itself when the manager is created, and reports a refusal as its state. */
function listPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
      ]
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

async function checkPermissions(): Promise<boolean> {
  const results = await Promise.all(
    listPermissions().map(permission => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

export const bluetoothPermissions: BluetoothPermissions = {
  check: checkPermissions,
  async request() {
    if (!(await checkPermissions())) {
      await PermissionsAndroid.requestMultiple(listPermissions());
    }
    return checkPermissions();
  },
};
