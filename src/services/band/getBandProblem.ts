import type { LinkProblem, StorageProblem } from '../../domain/band/types';
import { classifyFailure } from '../classifyFailure';
import { BandLinkError } from '../devices/bandLink';

/** Classifies the failure of a band task, which only talks to the link and stores. */
export function getBandProblem(error: unknown): LinkProblem | StorageProblem {
  if (error instanceof BandLinkError) {
    return error.problem;
  }
  return classifyFailure(error) === 'diskFull' ? 'storageFull' : 'saveFailed';
}
