import type { FakeContext } from '../fakes/createFakeContext';

/** Monday morning; every scenario starts, and normally ends, at this time. */
export const SCENARIO_TIME = Date.parse('2027-01-11T09:30+05:30');

/** Builds a state through the app's own services. It never writes a score. */
export type Scenario = (context: FakeContext) => Promise<void>;

export type Scenarios = Record<string, Scenario>;
