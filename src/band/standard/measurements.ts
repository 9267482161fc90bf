import type { Timestamp } from '../../domain/dates';
import { hasBit, readUint } from '../bytes';
import { fromWallClock } from '../wallClock';
import { readFloat, readSfloat } from './medicalFloat';

// Each decoder returns null for a value that is shorter than its flags require.

const RR_UNITS_PER_SECOND = 1024;
/** Demonstration, test, calibrating, unavailable, questionable or invalid data. */
const BAD_MEASUREMENT_STATUS = 0xfc40;
/** Every sensor and signal fault, including a sensor that is not on the user. */
const BAD_SENSOR_STATUS = 0xfdfe;

/** Returns `length` when the flag is set, and otherwise 0. */
function getFieldLength(
  value: Uint8Array,
  flagIndex: number,
  length: number,
): number {
  return hasBit(readUint(value, 0), flagIndex) ? length : 0;
}

interface HeartRateMeasurement {
  bpm: number;
  /** Null when the sensor cannot detect skin contact. */
  hasContact: boolean | null;
  rrIntervalsMs: number[];
}

export function decodeHeartRate(
  value: Uint8Array,
): HeartRateMeasurement | null {
  const flags = readUint(value, 0);
  const bpmLength = 1 + getFieldLength(value, 0, 1);
  const rrOffset = 1 + bpmLength + getFieldLength(value, 3, 2);
  const rrCount = hasBit(flags, 4) ? (value.length - rrOffset) / 2 : 0;
  if (value.length < rrOffset || !Number.isInteger(rrCount)) {
    return null;
  }
  return {
    bpm: readUint(value, 1, bpmLength),
    hasContact: hasBit(flags, 2) ? hasBit(flags, 1) : null,
    rrIntervalsMs: Array.from(
      { length: rrCount },
      (_, index) =>
        (readUint(value, rrOffset + 2 * index, 2) * 1000) / RR_UNITS_PER_SECOND,
    ),
  };
}

interface TemperatureMeasurement {
  celsius: number | null;
  measuredAt: Timestamp | null;
  /** The Temperature Type, which names the body site. */
  site: number | null;
}

function readDateTime(value: Uint8Array, offset: number): Timestamp | null {
  return fromWallClock([
    readUint(value, offset, 2),
    readUint(value, offset + 2),
    readUint(value, offset + 3),
    readUint(value, offset + 4),
    readUint(value, offset + 5),
    readUint(value, offset + 6),
  ]);
}

export function decodeTemperature(
  value: Uint8Array,
): TemperatureMeasurement | null {
  const flags = readUint(value, 0);
  const siteOffset = 5 + getFieldLength(value, 1, 7);
  if (value.length < siteOffset + getFieldLength(value, 2, 1)) {
    return null;
  }
  const degrees = readFloat(value, 1);
  const isFahrenheit = hasBit(flags, 0);
  return {
    celsius:
      degrees !== null && isFahrenheit ? ((degrees - 32) * 5) / 9 : degrees,
    measuredAt: hasBit(flags, 1) ? readDateTime(value, 5) : null,
    site: hasBit(flags, 2) ? readUint(value, siteOffset) : null,
  };
}

interface OximeterMeasurement {
  spo2: number | null;
  pulse: number | null;
  isReliable: boolean;
}

/** Decodes PLX Continuous, of which only the normally averaged pair is used. */
export function decodeOximeter(value: Uint8Array): OximeterMeasurement | null {
  const statusOffset =
    5 + getFieldLength(value, 0, 4) + getFieldLength(value, 1, 4);
  const statusLength = getFieldLength(value, 2, 2);
  const sensorOffset = statusOffset + statusLength;
  const sensorLength = getFieldLength(value, 3, 3);
  if (
    value.length <
    sensorOffset + sensorLength + getFieldLength(value, 4, 2)
  ) {
    return null;
  }
  const status = readUint(value, statusOffset, statusLength);
  const sensorStatus = readUint(value, sensorOffset, sensorLength);
  return {
    spo2: readSfloat(value, 1),
    pulse: readSfloat(value, 3),
    isReliable:
      (status & BAD_MEASUREMENT_STATUS) === 0 &&
      (sensorStatus & BAD_SENSOR_STATUS) === 0,
  };
}
