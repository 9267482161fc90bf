import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { useEffect } from 'react';
import type { FakeContext } from '../dev/fakes/createFakeContext';
import { App } from '../src/App';
import { resumeOnAppActive } from '../src/resumeOnAppActive';
import { resumeServices, startServices } from '../src/services/lifecycle';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

function RunningApp({ context }: { context: FakeContext }) {
  useEffect(() => startServices(context), [context]);
  useEffect(() => resumeOnAppActive(context), [context]);
  return <App context={context} safeAreaMetrics={SAFE_AREA_METRICS} />;
}

/** Starts the services and renders the whole app, as an entry point does. */
export function renderApp(context: FakeContext) {
  return render(<RunningApp context={context} />);
}

/** Waits for an enabled control, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await waitFor(() => {
    const match = screen.getByRole(role, { name, disabled: false });
    // Unlike the query, the matcher also checks the ancestors.
    expect(match).toBeEnabled();
    return match;
  });
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function typeInto(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Moves the clock and resumes the app, which also syncs a paired band. */
export async function resumeAt(context: FakeContext, time: number) {
  context.clock.setTime(time);
  await act(() => resumeServices(context));
}
