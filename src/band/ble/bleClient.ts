import type { BleManager, State } from 'react-native-ble-plx';
import type { BluetoothProblem, LinkProblem } from '../../domain/band/types';
import { SECOND_MS } from '../../domain/dates';
import { BandLinkError } from '../../services/devices/bandLink';
import { rejectOnAbort, rejectOnTimeout } from '../abortable';

/** The part of react-native-ble-plx's manager that the link uses. */
export type BleClient = Pick<
  BleManager,
  | 'state'
  | 'onStateChange'
  | 'startDeviceScan'
  | 'stopDeviceScan'
  | 'connectedDevices'
  | 'connectToDevice'
  | 'cancelDeviceConnection'
  | 'isDeviceConnected'
  | 'onDeviceDisconnected'
  | 'discoverAllServicesAndCharacteristicsForDevice'
  | 'servicesForDevice'
  | 'characteristicsForDevice'
  | 'readCharacteristicForDevice'
  | 'writeCharacteristicWithResponseForDevice'
  | 'monitorCharacteristicForDevice'
  | 'cancelTransaction'
>;

type AdapterState = `${State}`;

const STATE_TIMEOUT_MS = 5 * SECOND_MS;

const STATE_PROBLEMS: Partial<Record<AdapterState, BluetoothProblem>> = {
  Unsupported: 'bluetoothUnsupported',
  Unauthorized: 'permissionDenied',
  PoweredOff: 'bluetoothOff',
};

/** Keyed by `BleErrorCode`, whose module cannot load without the native library. */
const ERROR_PROBLEMS: Record<number, LinkProblem> = {
  100: 'bluetoothUnsupported',
  101: 'permissionDenied',
  102: 'bluetoothOff',
  204: 'unknownId',
  601: 'locationOff',
};

export function toLinkError(
  error: unknown,
  defaultProblem: LinkProblem = 'connectionFailed',
): BandLinkError {
  if (error instanceof BandLinkError) {
    return error;
  }
  const errorCode =
    error instanceof Error && 'errorCode' in error ? error.errorCode : null;
  const problem = ERROR_PROBLEMS[Number(errorCode)] ?? defaultProblem;
  return new BandLinkError(problem, { cause: error });
}

/** Resolves with the current or first later state that satisfies `isExpected`. */
export async function waitForState(
  client: BleClient,
  isExpected: (state: AdapterState) => boolean,
  signal: AbortSignal,
  timeoutMs?: number,
): Promise<AdapterState> {
  let subscription: { remove(): void } | undefined;
  const expectedState = new Promise<AdapterState>((resolve, reject) => {
    function handleState(state: AdapterState): void {
      if (isExpected(state)) {
        resolve(state);
      }
    }
    // In 3.5.1, the `emitCurrentState` option can raise an unhandled rejection.
    subscription = client.onStateChange(handleState);
    client.state().then(handleState, reject);
  });
  try {
    return await (timeoutMs === undefined
      ? rejectOnAbort(expectedState, signal)
      : rejectOnTimeout(expectedState, timeoutMs, signal));
  } finally {
    subscription?.remove();
  }
}

/** Waits until the adapter has started. Returns null when it is usable. */
export async function getAdapterProblem(
  client: BleClient,
  signal: AbortSignal,
  timeoutMs = STATE_TIMEOUT_MS,
): Promise<BluetoothProblem | null> {
  const state = await waitForState(
    client,
    current => current !== 'Unknown' && current !== 'Resetting',
    signal,
    timeoutMs,
  ).catch((): AdapterState => 'PoweredOff');
  return STATE_PROBLEMS[state] ?? null;
}

/** Ends a connection or a pending attempt. The call rejects when there is none. */
export async function cancelConnection(
  client: BleClient,
  id: string,
): Promise<void> {
  await client.cancelDeviceConnection(id).catch(() => undefined);
}
