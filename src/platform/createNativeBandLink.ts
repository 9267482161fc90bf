import { BleManager } from 'react-native-ble-plx';
import { createBleBandLink } from '../band/ble/createBleBandLink';
import type { BandLink } from '../services/devices/bandLink';
import type { Clock } from '../services/devices/clock';
import { bluetoothPermissions } from './bluetoothPermissions';

export function createNativeBandLink(clock: Clock): BandLink {
  return createBleBandLink({
    clock,
    permissions: bluetoothPermissions,
    createClient: () =>
      new BleManager({
        // With both options, iOS relaunches the app for the band's events. The
        // sync at start-up then finds the restored connection and resubscribes.
        restoreStateIdentifier: 'com.ritulaya.band',
        restoreStateFunction: () => undefined,
      }),
  });
}
