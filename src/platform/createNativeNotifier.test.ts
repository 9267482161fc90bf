import notifee, {
  EventType,
  type InitialNotification,
} from 'react-native-notify-kit';
import { createNativeNotifier } from './createNativeNotifier';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const library = jest.mocked(notifee);
const ALERT_NOTIFICATION = { data: { alertId: '7' } };

beforeEach(() => {
  jest.clearAllMocks();
  library.getInitialNotification.mockResolvedValue(null);
});

describe('createNativeNotifier', () => {
  it('displays an alert on a channel with the given name', async () => {
    await createNativeNotifier().schedule({
      id: '7',
      title: 'Title',
      body: 'Body',
      channelName: 'सूचनाएँ',
    });

    expect(library.createChannel.mock.lastCall).toMatchObject([
      { name: 'सूचनाएँ' },
    ]);
    expect(library.displayNotification.mock.lastCall).toMatchObject([
      { ...ALERT_NOTIFICATION, android: { channelId: 'alerts' } },
    ]);
  });

  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports only the presses on an alert from %s',
    method => {
      const listener = jest.fn();
      createNativeNotifier().onOpen(listener);
      const [handleEvent] = library[method].mock.lastCall!;

      handleEvent({
        type: EventType.DISMISSED,
        detail: { notification: ALERT_NOTIFICATION },
      });
      handleEvent({
        type: EventType.PRESS,
        detail: { notification: { id: 'band-monitor' } },
      });
      handleEvent({
        type: EventType.PRESS,
        detail: { notification: ALERT_NOTIFICATION },
      });

      expect(listener.mock.calls).toEqual([['7']]);
    },
  );

  it('reports the tap that launched the app to the first listener only', async () => {
    const initial: InitialNotification = {
      notification: ALERT_NOTIFICATION,
      pressAction: { id: 'default' },
    };
    library.getInitialNotification.mockResolvedValue(initial);
    const notifier = createNativeNotifier();
    const listener = jest.fn();
    await library.getInitialNotification.mock.results[0]?.value;

    notifier.onOpen(listener)();
    notifier.onOpen(listener);

    expect(listener.mock.calls).toEqual([['7']]);
  });
});
