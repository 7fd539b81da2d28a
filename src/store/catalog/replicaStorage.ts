import { type Chunk, createReplica, type Replica, type ReplicaRecord } from '../../domain/replica';
import { type CacheStorage, readCachedJson } from '../../services/cacheStorage';
import type { ReplicaName } from './slice';

interface Manifest {
  checkpoint: string | null;
  chunkIndexes: number[];
}

export interface ReplicaStorage<T extends ReplicaRecord> {
  readReplica: () => Promise<Replica<T>>;
  /** Writes the chunks that differ from the stored ones. Calls must not overlap. */
  writeReplica: (replica: Replica<T>) => Promise<void>;
}

export function createReplicaStorage<T extends ReplicaRecord>(
  cache: CacheStorage,
  name: ReplicaName,
  chunkSize: number,
): ReplicaStorage<T> {
  const manifestKey = `${name}:manifest`;
  let storedReplica = createReplica<T>(chunkSize);

  async function readReplica(): Promise<Replica<T>> {
    const manifest = await readCachedJson<Manifest>(cache, manifestKey);
    if (!manifest?.chunkIndexes) return storedReplica;

    const chunks: Replica<T>['chunks'] = {};
    await Promise.all(
      manifest.chunkIndexes.map(async (chunkIndex) => {
        const chunk = await readCachedJson<Chunk<T>>(cache, `${name}:${chunkIndex}`);
        if (Array.isArray(chunk)) chunks[chunkIndex] = chunk;
      }),
    );

    // Without a checkpoint the next sync fetches every record, which replaces a missing chunk.
    const isComplete = Object.keys(chunks).length === manifest.chunkIndexes.length;
    storedReplica = createReplica(chunkSize, chunks, isComplete ? manifest.checkpoint : null);
    return storedReplica;
  }

  async function writeReplica(replica: Replica<T>): Promise<void> {
    if (replica === storedReplica) return;
    const chunkIndexes = Object.keys(replica.chunks).map(Number);
    for (const chunkIndex of chunkIndexes) {
      const chunk = replica.chunks[chunkIndex];
      if (chunk !== storedReplica.chunks[chunkIndex])
        await cache.setItem(`${name}:${chunkIndex}`, JSON.stringify(chunk));
    }

    // The manifest goes last, so a stored checkpoint is never ahead of the stored records.
    const manifest: Manifest = { checkpoint: replica.checkpoint, chunkIndexes };
    await cache.setItem(manifestKey, JSON.stringify(manifest));
    storedReplica = replica;
  }

  return { readReplica, writeReplica };
}
