import type { AppPage } from '../support/AppPage';

/** One screen in one state. It is captured as a screenshot and audited in a flow. */
export interface ScreenState {
  name: string;
  scenario: string;
  /** Navigates from the scenario's first screen to the state. */
  open?(app: AppPage): Promise<unknown>;
}
