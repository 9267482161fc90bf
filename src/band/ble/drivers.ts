import { qringDriver } from '../qring/qringDriver';
import { standardDriver } from '../standard/standardDriver';
import type { BandDriver } from '../types';

/** In order of preference: a band with stored history beats a live stream. */
export const DRIVERS: readonly BandDriver[] = [qringDriver, standardDriver];
