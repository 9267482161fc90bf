import type { ServiceContext } from './context';

/** Returns a getter for in-memory state that each context creates on first use. */
export function createContextState<State>(
  createState: () => State,
): (context: ServiceContext) => State {
  const states = new WeakMap<ServiceContext, State>();
  return context => {
    const state = states.get(context) ?? createState();
    states.set(context, state);
    return state;
  };
}
