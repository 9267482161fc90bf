import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconBluetoothOff from '@tabler/icons-react-native/IconBluetoothOff';
import IconBluetoothX from '@tabler/icons-react-native/IconBluetoothX';
import IconDeviceWatchOff from '@tabler/icons-react-native/IconDeviceWatchOff';
import IconDeviceWatchQuestion from '@tabler/icons-react-native/IconDeviceWatchQuestion';
import IconMapPinOff from '@tabler/icons-react-native/IconMapPinOff';
import type { IconGlyph } from '../../components/Icon';
import type { LinkProblem, StorageProblem } from '../../domain/band/types';

export const PROBLEM_ICONS: Record<LinkProblem | StorageProblem, IconGlyph> = {
  permissionDenied: IconBluetoothX,
  bluetoothOff: IconBluetoothOff,
  locationOff: IconMapPinOff,
  bluetoothUnsupported: IconBluetoothX,
  scanFailed: IconBluetoothX,
  unknownId: IconDeviceWatchOff,
  connectionFailed: IconDeviceWatchOff,
  unsupportedDevice: IconDeviceWatchQuestion,
  storageFull: IconAlertTriangle,
  saveFailed: IconAlertTriangle,
};
