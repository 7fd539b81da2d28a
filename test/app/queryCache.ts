import { waitFor } from '@testing-library/react-native';
import { openCacheStorage } from '../../src/services/cacheStorage';
import type { TestEnvironment } from './environment';

/** Queries are stored at most once a second. This waits until the stored ones contain `text`. */
export async function waitUntilCached({ services }: TestEnvironment, text: string) {
  await waitFor(async () =>
    expect(await openCacheStorage(services.storage).getItem('queries')).toContain(text),
  );
}
