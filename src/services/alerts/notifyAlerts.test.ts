import { buildReadings } from '../../../test/builders/buildReadingBatch';
import {
  createProfileContext,
  storeBandDays,
  storeBatch,
} from '../../../test/storeBandDays';
import { HOUR_MS } from '../../domain/dates';
import { en } from '../../i18n/en';
import { hi } from '../../i18n/hi';
import type { ServiceContext } from '../context';
import { updateDailyInsights } from '../insights/updateDailyInsights';
import {
  LANGUAGE_SETTING,
  NOTIFICATIONS_SETTING,
  PIN_SETTING,
  writeSetting,
} from '../settings';
import { dismissAlert, loadAlertPage } from './alertList';

const RAISED_RUN = [...Array(7).fill({}), ...Array(3).fill({ rhr: 66 })];

function storeSpo2Drop(context: ServiceContext, start: string) {
  return storeBatch(context, {
    readings: buildReadings('spo2', start, [90, 89, 90]),
  });
}

describe('notifications', () => {
  it('notifies in her language, with the id of the alert', async () => {
    const context = await createProfileContext();
    await writeSetting(context, LANGUAGE_SETTING, 'hi');

    await storeBandDays(context, RAISED_RUN);

    const [alert] = await loadAlertPage(context, 0);
    expect(context.notifier.notifications).toEqual([
      {
        id: String(alert?.id),
        channelName: hi.alerts.title,
        ...hi.alerts.notification.rhrHigh,
      },
    ]);
  });

  it.each([
    ['denied', true],
    ['undetermined', true],
    ['granted', false],
  ] as const)(
    'only lists the alert when permission is %s and the setting is %s',
    async (status, isEnabled) => {
      const context = await createProfileContext();
      const onError = jest.fn();
      context.events.on('error', onError);
      context.notifier.setPermissionStatus(status);
      await writeSetting(context, NOTIFICATIONS_SETTING, isEnabled);

      await storeBandDays(context, RAISED_RUN);

      expect(await loadAlertPage(context, 0)).toHaveLength(1);
      expect(context.notifier.notifications).toEqual([]);
      expect(onError).not.toHaveBeenCalled();
    },
  );

  it('hides the health topic behind the PIN, except for the call to check on herself', async () => {
    const context = await createProfileContext();
    await writeSetting(context, PIN_SETTING, { salt: 'salt', hash: 'hash' });

    await storeBandDays(context, RAISED_RUN);
    await storeSpo2Drop(context, '03-15 13:00');

    expect(context.notifier.notifications).toMatchObject([
      en.alerts.notification.discreet,
      {
        title: 'Please check on yourself now',
        body: 'Open Ritulaya to see what to do.',
      },
    ]);
  });

  it.each([en, hi])(
    'has no value or cycle word in any wording (%#)',
    ({ alerts }) => {
      const texts = Object.values(alerts.notification).flatMap(Object.values);

      expect(texts.join()).not.toMatch(
        /[\d०-९{]|period|cycle|ovulat|पीरियड|माहवारी|चक्र/i,
      );
    },
  );

  it('retries a notification that the system refused', async () => {
    const context = await createProfileContext();
    jest
      .spyOn(context.notifier, 'schedule')
      .mockRejectedValueOnce(new Error('Busy'));
    await storeBandDays(context, RAISED_RUN);

    await updateDailyInsights(context);
    await updateDailyInsights(context);

    expect(context.notifier.notifications).toHaveLength(1);
  });

  it('removes the notification of a dismissed alert', async () => {
    const context = await createProfileContext();
    await storeBandDays(context, RAISED_RUN);

    await dismissAlert(context, Number(context.notifier.notifications[0]?.id));

    expect(context.notifier.displayedIds.size).toBe(0);
  });
});

describe('spo2Low', () => {
  it('notifies without a baseline, from readings in separate batches', async () => {
    const context = await createProfileContext();

    for (const reading of buildReadings(
      'spo2',
      '03-15 13:00',
      [90, 89, 90, 88],
    )) {
      await storeBatch(context, { readings: [reading] });
    }

    expect(context.notifier.notifications).toMatchObject([
      en.alerts.notification.spo2Low,
    ]);
  });

  it('gives her usual figure once she has one', async () => {
    const context = await createProfileContext();
    await storeBatch(context, {
      readings: buildReadings('spo2', '03-10 03:00', [97, 96, 97, 97], 1440),
    });

    await storeSpo2Drop(context, '03-15 13:00');

    expect(await loadAlertPage(context, 0)).toMatchObject([
      { finding: { value: 90, usualValue: 97, durationMin: 10 } },
    ]);
  });

  it.each([
    ['12:55', 1],
    ['13:00', 2],
  ])(
    'repeats at most every 24 hours, given a drop at %s the next day',
    async (time, count) => {
      const context = await createProfileContext();
      await storeSpo2Drop(context, '03-15 13:00');
      context.clock.advanceTime(24 * HOUR_MS);

      await storeSpo2Drop(context, `03-16 ${time}`);

      expect(context.notifier.notifications).toHaveLength(count);
    },
  );

  it('does not let a back-filled old drop silence a current one', async () => {
    const context = await createProfileContext();

    await storeBatch(context, {
      readings: ['03-14 12:00', '03-15 11:00'].flatMap(start =>
        buildReadings('spo2', start, [90, 90, 90]),
      ),
    });

    expect(context.notifier.notifications).toHaveLength(1);
  });
});
