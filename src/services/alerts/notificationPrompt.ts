import { findPairedBand } from '../../database/bandRepository';
import type { ServiceContext } from '../context';
import { expectPermissionDialog } from '../pin/permissionDialog';
import {
  NOTIFICATIONS_SETTING,
  readSetting,
  writeSetting,
  type Setting,
} from '../settings';

const PROMPT_ANSWERED_SETTING: Setting<boolean> = {
  key: 'isNotificationPromptAnswered',
  defaultValue: false,
};

/** Alerts come from a band, so she is asked once, after she has paired one. */
export async function isNotificationPromptDue(
  context: ServiceContext,
): Promise<boolean> {
  return (
    !(await readSetting(context, PROMPT_ANSWERED_SETTING)) &&
    (await readSetting(context, NOTIFICATIONS_SETTING)) &&
    (await context.notifier.getPermissionStatus()) === 'undetermined' &&
    (await context.database.read(findPairedBand)) !== null
  );
}

/** "Not now" leaves the system's one-time dialog for Settings to use later. */
export async function answerNotificationPrompt(
  context: ServiceContext,
  { isAccepted }: { isAccepted: boolean },
): Promise<void> {
  if (isAccepted) {
    expectPermissionDialog(context);
    await context.notifier.requestPermission();
  }
  await writeSetting(context, PROMPT_ANSWERED_SETTING, true);
}
