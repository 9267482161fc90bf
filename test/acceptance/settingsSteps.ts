import type { FakeContext } from '../../dev/fakes/createFakeContext';
import { SilentAudioPlayer } from '../../dev/fakes/SilentAudioPlayer';
import { SCENARIOS } from '../../dev/scenarios';
import { createTestContext } from '../createTestContext';
import { pressControl, renderApp } from '../renderApp';

export async function createScenarioContext(name: string) {
  const context = await createTestContext({ AudioPlayer: SilentAudioPlayer });
  await SCENARIOS[name]!(context);
  return context;
}

export async function openSettings(context: FakeContext) {
  renderApp(context);
  await pressControl('Settings');
  return context;
}
