import { pressButton, pressControl } from './actions';

/** Goes from Home to Settings. */
export async function openSettings() {
  await pressControl('tab', /^More/);
  await pressButton(/^Settings/);
}
