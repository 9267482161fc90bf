import mitt from 'mitt';
import type { ConnectionOptions } from 'react-native-ble-plx';
import type { BleClient } from '../../src/band/ble/bleClient';

export type Notify = (uuid: string, bytes: number[]) => void;

/** A GATT server, which knows only bytes. */
export interface SimulatedPeripheral {
  id: string;
  name: string | null;
  /** Characteristic UUIDs by service UUID. */
  services: Record<string, string[]>;
  handleWrite?(uuid: string, bytes: number[], notify: Notify): void;
  handleRead?(uuid: string): number[];
  handleSubscribe?(uuid: string, notify: Notify): void;
}

/** Returns the packets to deliver in place of `packet`. */
type PacketFilter = (packet: number[], index: number) => number[][];
type Monitor = (error: Error | null, value: { value: string } | null) => void;

function createBleError(errorCode: number) {
  return Object.assign(new Error(`BleError ${errorCode}`), { errorCode });
}

/** Stands in for react-native-ble-plx's manager, with one peripheral in reach. */
export function createSimulatedAdapter(peripheral: SimulatedPeripheral) {
  const events = mitt<{ state: string; disconnected: undefined }>();
  const monitors = new Map<string, Monitor>();
  let pendingConnection: { resolve(): void; reject(error: Error): void } | null;
  let isDiscovered = false;

  function addListener<Type extends 'state' | 'disconnected'>(
    type: Type,
    listener: Parameters<typeof events.on<Type>>[1],
  ) {
    events.on(type, listener as never);
    return { remove: () => events.off(type, listener as never) };
  }

  function assertUsable() {
    if (!adapter.isConnected) {
      throw createBleError(205);
    }
    if (!isDiscovered) {
      throw createBleError(303);
    }
  }

  /** Splits `bytes` at the MTU, and delivers each packet asynchronously. */
  const notify: Notify = (uuid, bytes) => {
    const monitor = monitors.get(uuid);
    const packetLength = adapter.mtu - 3;
    for (let offset = 0; offset < bytes.length; offset += packetLength) {
      const packet = bytes.slice(offset, offset + packetLength);
      void Promise.resolve().then(() => {
        const isMonitored = () => monitor && monitors.get(uuid) === monitor;
        const packets = isMonitored()
          ? adapter.filterPacket(packet, adapter.packetCount++)
          : [];
        for (const delivered of isMonitored() ? packets : []) {
          monitor!(null, { value: Buffer.from(delivered).toString('base64') });
        }
      });
    }
  };

  const adapter = {
    state: 'PoweredOn',
    isInRange: true,
    isConnected: false,
    isScanning: false,
    mtu: 23,
    packetCount: 0,
    filterPacket: (packet => [packet]) as PacketFilter,
    scanErrorCode: null as number | null,
    /** An id that iOS no longer knows. */
    discardedId: null as string | null,
    /** Further scan results, in the library's shape. */
    advertisements: [] as object[],
    connectOptions: [] as ConnectionOptions[],
    notify,

    dropConnection() {
      pendingConnection?.reject(createBleError(2));
      pendingConnection = null;
      if (adapter.isConnected) {
        adapter.isConnected = false;
        isDiscovered = false;
        const ended = [...monitors.values()];
        monitors.clear();
        ended.forEach(monitor => monitor(createBleError(201), null));
        events.emit('disconnected');
      }
    },

    setInRange(isInRange: boolean) {
      adapter.isInRange = isInRange;
      if (!isInRange) {
        adapter.dropConnection();
      } else if (pendingConnection) {
        adapter.isConnected = true;
        pendingConnection.resolve();
        pendingConnection = null;
      }
    },

    setState(state: string) {
      adapter.state = state;
      events.emit('state', state);
      adapter.dropConnection();
    },
  };

  const client = {
    state: async () => adapter.state,
    onStateChange: (listener: () => void) => addListener('state', listener),
    onDeviceDisconnected: (_: string, listener: () => void) =>
      addListener('disconnected', listener),

    async startDeviceScan(
      _uuids: null,
      _options: object,
      listener: (error: Error | null, device: object | null) => void,
    ) {
      adapter.isScanning = true;
      if (adapter.scanErrorCode !== null) {
        listener(createBleError(adapter.scanErrorCode), null);
      } else if (adapter.isInRange && !adapter.isConnected) {
        const { id, name } = peripheral;
        [{ id, name, rssi: -60 }, ...adapter.advertisements].forEach(device =>
          listener(null, device),
        );
      }
    },
    async stopDeviceScan() {
      adapter.isScanning = false;
    },
    connectedDevices: async () =>
      adapter.isConnected
        ? [{ id: peripheral.id, name: peripheral.name, rssi: null }]
        : [],

    connectToDevice(id: string, options: ConnectionOptions) {
      adapter.connectOptions.push(options);
      return new Promise<void>((resolve, reject) => {
        if (id === adapter.discardedId) {
          reject(createBleError(204));
          return;
        }
        if (adapter.isConnected || pendingConnection) {
          reject(createBleError(203));
          return;
        }
        const connection = { resolve, reject };
        pendingConnection = connection;
        if (adapter.isInRange) {
          adapter.setInRange(true);
        } else if (options.timeout) {
          setTimeout(
            () => pendingConnection === connection && adapter.dropConnection(),
            options.timeout,
          );
        }
      });
    },
    async cancelDeviceConnection() {
      if (!adapter.isConnected && !pendingConnection) {
        throw createBleError(205);
      }
      adapter.dropConnection();
    },
    isDeviceConnected: async () => adapter.isConnected,

    async discoverAllServicesAndCharacteristicsForDevice() {
      isDiscovered = true;
      assertUsable();
    },
    servicesForDevice: async () =>
      Object.keys(peripheral.services).map(uuid => ({ uuid })),
    characteristicsForDevice: async (_: string, serviceUUID: string) =>
      peripheral.services[serviceUUID]!.map(uuid => ({
        serviceUUID,
        uuid,
        isNotifiable: true,
      })),

    async readCharacteristicForDevice(_: string, __: string, uuid: string) {
      assertUsable();
      const bytes = peripheral.handleRead?.(uuid) ?? [];
      return { value: Buffer.from(bytes).toString('base64') };
    },
    async writeCharacteristicWithResponseForDevice(
      _id: string,
      _serviceUuid: string,
      uuid: string,
      value: string,
    ) {
      assertUsable();
      peripheral.handleWrite?.(uuid, [...Buffer.from(value, 'base64')], notify);
    },
    monitorCharacteristicForDevice(
      _id: string,
      _serviceUuid: string,
      uuid: string,
      monitor: Monitor,
    ) {
      monitors.set(uuid, monitor);
      peripheral.handleSubscribe?.(uuid, notify);
      return { remove: () => monitors.delete(uuid) };
    },
    cancelTransaction: async () => undefined,
  };

  // The library's classes have many more members than the link reads.
  return Object.assign(adapter, { client: client as unknown as BleClient });
}
