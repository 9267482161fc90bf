import type { SleepSession } from './types';

export function getAsleepMinutes(session: SleepSession): number {
  return session.remMin + session.deepMin + session.lightMin;
}

/** A session only grows, so a copy that ends earlier is an outdated one. */
function supersedesStored(
  session: SleepSession,
  stored: SleepSession,
): boolean {
  if (session.endedAt !== stored.endedAt) {
    return session.endedAt > stored.endedAt;
  }
  return (
    session.remMin !== stored.remMin ||
    session.deepMin !== stored.deepMin ||
    session.lightMin !== stored.lightMin ||
    session.awakeMin !== stored.awakeMin
  );
}

/** Returns all sessions, one per start, and those that `incoming` added or changed. */
export function mergeSleepSessions(
  stored: readonly SleepSession[],
  incoming: readonly SleepSession[],
): { sessions: SleepSession[]; changedSessions: SleepSession[] } {
  const sessionsByStart = new Map(
    stored.map(session => [session.startedAt, session]),
  );
  for (const session of incoming) {
    const existing = sessionsByStart.get(session.startedAt);
    if (!existing || supersedesStored(session, existing)) {
      sessionsByStart.set(session.startedAt, session);
    }
  }
  const sessions = [...sessionsByStart.values()];
  return {
    sessions,
    changedSessions: sessions.filter(session => !stored.includes(session)),
  };
}

/**
 * Returns the sessions, longest first, without those that overlap a longer
 * one. A band that revises a night's start reports the night under two keys.
 */
export function removeOverlappingSessions(
  sessions: readonly SleepSession[],
): SleepSession[] {
  const longestFirst = [...sessions].sort(
    (left, right) =>
      getAsleepMinutes(right) - getAsleepMinutes(left) ||
      left.startedAt - right.startedAt,
  );
  const kept: SleepSession[] = [];
  for (const session of longestFirst) {
    const hasOverlap = kept.some(
      other =>
        session.startedAt < other.endedAt && other.startedAt < session.endedAt,
    );
    if (!hasOverlap) {
      kept.push(session);
    }
  }
  return kept;
}
