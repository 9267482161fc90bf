import { useState, type ReactNode } from 'react';
import { DAY_MS, HOUR_MS } from '../../src/domain/dates';
import { i18n } from '../../src/i18n';
import { createFormats } from '../../src/i18n/formats';
import { getToday } from '../../src/services/context';
import { resumeServices } from '../../src/services/lifecycle';
import type { FakeContext } from '../fakes/createFakeContext';
import { SCENARIOS } from '../scenarios';

const CLOCK_STEPS = {
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+7 days': 7 * DAY_MS,
  '−1 day': -DAY_MS,
};

const FAULTS: Record<
  string,
  (context: FakeContext, isActive: boolean) => void
> = {
  'Band out of range': ({ bandLink }, isActive) =>
    bandLink.setInRange(!isActive),
  'Bluetooth denied': ({ bandLink }, isActive) => {
    bandLink.bluetoothProblem = isActive ? 'permissionDenied' : null;
  },
  'Notifications denied': ({ notifier }, isActive) =>
    notifier.setPermissionStatus(isActive ? 'denied' : 'granted'),
  'Microphone denied': ({ speechRecognizer }, isActive) =>
    speechRecognizer.setFailure(isActive ? 'microphoneDenied' : null),
};

function formatClock(context: FakeContext): string {
  return `${getToday(context)} ${createFormats('en').formatTime(context.clock.getTime())}`;
}

export function DevPanel({ context }: { context: FakeContext }): ReactNode {
  const [clockText, setClockText] = useState(() => formatClock(context));

  function moveClock(durationMs: number): void {
    context.clock.advanceTime(durationMs);
    setClockText(formatClock(context));
    void resumeServices(context);
  }

  return (
    <details className="panel" open={window.innerWidth >= 980}>
      <summary>Preview controls</summary>
      <form>
        <label>
          Scenario
          <select
            onChange={event =>
              location.assign(
                `?scenario=${event.target.value}&language=${i18n.language}`,
              )
            }
          >
            <option hidden>Load…</option>
            {Object.keys(SCENARIOS).map(name => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        <div>
          <div>Clock: {clockText}</div>
          {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
            <button
              key={label}
              type="button"
              onClick={() => moveClock(durationMs)}
            >
              {label}
            </button>
          ))}
        </div>
        {Object.entries(FAULTS).map(([label, setFault]) => (
          <label key={label}>
            <input
              type="checkbox"
              onChange={event => setFault(context, event.target.checked)}
            />{' '}
            {label}
          </label>
        ))}
      </form>
    </details>
  );
}
