import type { Helpline } from '../../safety/helplines';
import type { RedFlagKind } from './types';

/** Returns the numbers to offer, the most suitable first. */
export function getHelplines(kind: RedFlagKind): Helpline[] {
  switch (kind) {
    case 'selfHarm':
    case 'harmToBaby':
      return ['mentalHealth', 'emergency'];
    case 'violence':
      return ['emergency', 'women'];
    case 'bleedingAfterMenopause':
      return ['emergency'];
    default:
      return ['emergency', 'ambulance'];
  }
}
