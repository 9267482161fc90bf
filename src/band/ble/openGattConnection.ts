import { fromByteArray, toByteArray } from 'base64-js';
import type { Characteristic, ConnectionOptions } from 'react-native-ble-plx';
import { SECOND_MS } from '../../domain/dates';
import { rejectOnAbort, rejectOnTimeout } from '../abortable';
import type { GattCharacteristic, GattConnection } from '../types';
import { cancelConnection, toLinkError, type BleClient } from './bleClient';

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
/** Allows for the system's pairing dialog, which some characteristics open. */
const OPERATION_TIMEOUT_MS = 20 * SECOND_MS;
const PREFERRED_MTU = 247;

let transactionCount = 0;

/** Runs a library operation, which has no timeout of its own. */
async function runTransaction<Result>(
  client: BleClient,
  signal: AbortSignal,
  start: (transactionId: string) => Promise<Result>,
): Promise<Result> {
  transactionCount += 1;
  const transactionId = `band-${transactionCount}`;
  try {
    return await rejectOnTimeout(
      start(transactionId),
      OPERATION_TIMEOUT_MS,
      signal,
    );
  } catch (error) {
    client.cancelTransaction(transactionId).catch(() => undefined);
    throw toLinkError(error);
  }
}

async function connectDevice(
  client: BleClient,
  id: string,
  isRetry: boolean,
  signal: AbortSignal,
): Promise<void> {
  // A background reconnection or iOS state restoration has connected already.
  if (await client.isDeviceConnected(id).catch(() => false)) {
    return;
  }
  await rejectOnAbort(cancelConnection(client, id), signal);
  // On Android a refused MTU request fails the whole attempt, and a stale cache hides services.
  const options: ConnectionOptions = isRetry
    ? { refreshGatt: 'OnConnected' }
    : { requestMTU: PREFERRED_MTU };
  await rejectOnAbort(
    client.connectToDevice(id, { ...options, timeout: CONNECT_TIMEOUT_MS }),
    signal,
  );
}

async function discoverCharacteristics(
  client: BleClient,
  id: string,
  signal: AbortSignal,
): Promise<Characteristic[]> {
  await runTransaction(client, signal, transactionId =>
    client.discoverAllServicesAndCharacteristicsForDevice(id, transactionId),
  );
  const services = await client.servicesForDevice(id);
  const characteristics = await Promise.all(
    services.map(({ uuid }) => client.characteristicsForDevice(id, uuid)),
  );
  return characteristics.flat();
}

/** Connects and discovers. `controller` is aborted when the connection is lost. */
export async function openGattConnection(
  client: BleClient,
  id: string,
  isRetry: boolean,
  controller: AbortController,
): Promise<GattConnection> {
  const { signal } = controller;
  await rejectOnAbort(connectDevice(client, id, isRetry, signal), signal);
  const subscriptions = [
    client.onDeviceDisconnected(id, () => controller.abort()),
    client.onStateChange(state => {
      if (state !== 'PoweredOn') {
        controller.abort();
      }
    }),
  ];
  signal.addEventListener('abort', () =>
    subscriptions.forEach(subscription => subscription.remove()),
  );
  const characteristics = await discoverCharacteristics(client, id, signal);

  function findCharacteristic({
    serviceUuid,
    uuid,
  }: GattCharacteristic): Characteristic | undefined {
    return characteristics.find(
      found =>
        found.serviceUUID.toLowerCase() === serviceUuid &&
        found.uuid.toLowerCase() === uuid,
    );
  }

  return {
    signal,
    hasCharacteristic: target => findCharacteristic(target) !== undefined,

    async read({ serviceUuid, uuid }) {
      const { value } = await runTransaction(client, signal, transactionId =>
        client.readCharacteristicForDevice(
          id,
          serviceUuid,
          uuid,
          transactionId,
        ),
      );
      return toByteArray(value ?? '');
    },

    async write({ serviceUuid, uuid }, value) {
      await runTransaction(client, signal, transactionId =>
        client.writeCharacteristicWithResponseForDevice(
          id,
          serviceUuid,
          uuid,
          fromByteArray(value),
          transactionId,
        ),
      );
    },

    subscribe(target, listener) {
      const found = findCharacteristic(target);
      if (signal.aborted || !(found?.isNotifiable || found?.isIndicatable)) {
        return;
      }
      subscriptions.push(
        client.monitorCharacteristicForDevice(
          id,
          target.serviceUuid,
          target.uuid,
          (error, characteristic) => {
            // An error ends the monitor, and only a new connection restarts it.
            if (error) {
              controller.abort();
            } else if (characteristic?.value && !signal.aborted) {
              listener(toByteArray(characteristic.value));
            }
          },
        ),
      );
    },
  };
}
