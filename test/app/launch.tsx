import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { StoreData } from '../../src/demo/storeData';
import type { DraftOrder } from '../../src/domain/draft';
import { flushPendingWork } from './actions';
import { storeCredentials } from './credentials';
import { createTestEnvironment, type TestEnvironment } from './environment';

/** Starts the app with whatever the phone has stored. */
export async function renderApp({ services }: TestEnvironment) {
  render(<App services={services} />);
  await flushPendingWork();
}

/** Starts the app on a phone that is signed in, and goes as far as Home. */
export async function launchToHome(environment: TestEnvironment) {
  await renderApp(environment);
}

export async function launchSignedIn({
  drafts = [],
  ...data
}: Partial<StoreData> & { drafts?: DraftOrder[] } = {}) {
  const environment = createTestEnvironment(data);
  await storeCredentials(environment);
  await Promise.all(drafts.map(environment.storeDraft));
  await launchToHome(environment);
  return environment;
}

/** Discards everything that is in memory, as a kill does, and starts again. */
export async function restartApp(environment: TestEnvironment) {
  screen.unmount();
  await launchToHome(environment);
}
