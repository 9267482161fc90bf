import type { FakeContext } from '../dev/fakes/createFakeContext';
import { dumpDatabase } from './dumpDatabase';

/** What `readStoredState` returns for an app that was just installed. */
export const INSTALLED_STATE = {
  filledTables: [],
  settingKeys: [],
  notificationIds: [],
  monitorNotification: null,
  connectedBandId: null,
};

/** Lists everything that the app keeps on the phone. */
export async function readStoredState(context: FakeContext) {
  const rowsByTable = await dumpDatabase(context.database);
  return {
    filledTables: Object.entries(rowsByTable)
      .filter(([, rows]) => rows.length > 0)
      .map(([name]) => name),
    settingKeys: [...context.settingsStore.items.keys()],
    notificationIds: [...context.notifier.displayedIds],
    monitorNotification: context.backgroundMonitor.notification,
    connectedBandId: context.bandLink.connectedId,
  };
}
