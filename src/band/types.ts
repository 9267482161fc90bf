import type { ReadingBatch } from '../domain/readings/types';
import type {
  BandEvent,
  BandInfo,
  BandLink,
} from '../services/devices/bandLink';
import type { Clock } from '../services/devices/clock';

/** Both UUIDs are in lower-case 128-bit form. */
export interface GattCharacteristic {
  serviceUuid: string;
  uuid: string;
}

/** One connection to a peripheral. Operations reject with `BandLinkError`. */
export interface GattConnection {
  /** Aborts when the connection ends, from either side. */
  signal: AbortSignal;
  hasCharacteristic(characteristic: GattCharacteristic): boolean;
  read(characteristic: GattCharacteristic): Promise<Uint8Array>;
  write(characteristic: GattCharacteristic, value: Uint8Array): Promise<void>;
  /** Lasts as long as the connection. Does nothing when the characteristic cannot notify. */
  subscribe(
    characteristic: GattCharacteristic,
    listener: (value: Uint8Array) => void,
  ): void;
}

/** What a driver needs from the link that runs it. */
export interface DriverHost {
  clock: Clock;
  emitReadings(batch: ReadingBatch): void;
  emitEvent(event: BandEvent): void;
  /** Called before the clock is corrected, so a disconnection cannot hide the fault. */
  reportWrongClock(): void;
}

export interface DriverSession
  extends Omit<BandInfo, 'clockResetAt'>, Pick<BandLink, 'readHistory'> {}

/** The protocol of one family of bands. */
export interface BandDriver {
  serviceUuids: readonly string[];
  isSupported(gatt: GattConnection): boolean;
  start(gatt: GattConnection, host: DriverHost): Promise<DriverSession>;
}
