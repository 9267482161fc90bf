import { SECOND_MS, type Timestamp } from '../../domain/dates';
import type { ServiceContext } from '../context';
import { createContextState } from '../createContextState';

const MAX_OPEN_DELAY_MS = 2 * SECOND_MS;
const MAX_ANSWER_DELAY_MS = 30 * SECOND_MS;

const getRequest = createContextState(() => ({ requestedAt: -Infinity }));

/**
 * Call it just before a permission request. Android reports its dialog as a
 * move to the background, which would otherwise lock the app.
 */
export function expectPermissionDialog(context: ServiceContext): void {
  getRequest(context).requestedAt = context.clock.getTime();
}

/** True when the absence that began at `leftAt` can be that of a permission dialog. */
export function isPermissionDialogOpen(
  context: ServiceContext,
  leftAt: Timestamp,
): boolean {
  const openDelayMs = leftAt - getRequest(context).requestedAt;
  const absenceMs = context.clock.getTime() - leftAt;
  return (
    Math.min(openDelayMs, absenceMs) >= 0 &&
    openDelayMs <= MAX_OPEN_DELAY_MS &&
    absenceMs <= MAX_ANSWER_DELAY_MS
  );
}
