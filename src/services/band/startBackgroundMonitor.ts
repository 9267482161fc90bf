import { findPairedBand } from '../../database/bandRepository';
import { i18n } from '../../i18n';
import type { ServiceContext } from '../context';
import { LANGUAGE_SETTING, readSetting } from '../settings';

/**
 * Starts the background service, in her language, when a band is paired. A
 * refusal only goes to the error log, because syncing on resume still works.
 */
export async function startBackgroundMonitor(
  context: ServiceContext,
): Promise<void> {
  try {
    const t = i18n.getFixedT(await readSetting(context, LANGUAGE_SETTING));
    if (await context.database.read(findPairedBand)) {
      await context.backgroundMonitor.start({
        channelName: t('band.monitor.channelName'),
        title: t('band.monitor.title'),
        body: t('band.monitor.body'),
      });
    }
  } catch (error) {
    context.events.emit('error', error);
  }
}
