export interface ReplicaRecord {
  id: number;
  updatedAt: string;
  /** Normalized text that starts with the record's name. It is also the sort key. */
  searchText: string;
}

/** The record with id `n` is at offset `n % chunkSize` of chunk `n / chunkSize`. */
export type Chunk<T> = (T | null)[];

/**
 * An immutable local copy of a server list. A change replaces only the chunks that it touches,
 * so only those are stored and indexed again.
 */
export interface Replica<T extends ReplicaRecord> {
  chunkSize: number;
  chunks: Record<number, Chunk<T>>;
  sortedRecords: T[];
  /** The highest `updatedAt` of the last complete sync, or null before the first one. */
  checkpoint: string | null;
}

function compareRecords(left: ReplicaRecord, right: ReplicaRecord): number {
  if (left.searchText === right.searchText) return left.id - right.id;
  return left.searchText < right.searchText ? -1 : 1;
}

function findInsertionIndex(sortedRecords: readonly ReplicaRecord[], record: ReplicaRecord): number {
  let lowIndex = 0;
  let highIndex = sortedRecords.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleRecord = sortedRecords[middleIndex];
    if (middleRecord && compareRecords(middleRecord, record) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Finds each change by binary search, and copies the runs between the changes without visiting their records. */
function updateSortedRecords<T extends ReplicaRecord>(
  sortedRecords: readonly T[],
  removedRecords: readonly T[],
  addedRecords: readonly T[],
): T[] {
  const runs: T[][] = [];
  let startIndex = 0;
  for (const record of [...removedRecords, ...addedRecords].sort(compareRecords)) {
    const index = findInsertionIndex(sortedRecords, record);
    const isRemoved = sortedRecords[index] === record;
    runs.push(sortedRecords.slice(startIndex, index), isRemoved ? [] : [record]);
    startIndex = isRemoved ? index + 1 : Math.max(startIndex, index);
  }
  return ([] as T[]).concat(...runs, sortedRecords.slice(startIndex));
}

export function createReplica<T extends ReplicaRecord>(
  chunkSize: number,
  chunks: Replica<T>['chunks'] = {},
  checkpoint: string | null = null,
): Replica<T> {
  const records = Object.values(chunks).flatMap((chunk) => chunk.filter((record) => record !== null));
  return { chunkSize, chunks, sortedRecords: records.sort(compareRecords), checkpoint };
}

export function findRecord<T extends ReplicaRecord>(replica: Replica<T>, id: number): T | undefined {
  return replica.chunks[Math.floor(id / replica.chunkSize)]?.[id % replica.chunkSize] ?? undefined;
}

/** Adds or replaces `records`, whose ids are distinct. A record never replaces a newer version. */
export function mergeRecords<T extends ReplicaRecord>(
  replica: Replica<T>,
  records: readonly T[],
): Replica<T> {
  const newerRecords = records.filter(
    (record) => record.updatedAt > (findRecord(replica, record.id)?.updatedAt ?? ''),
  );
  if (newerRecords.length === 0) return replica;

  const { chunkSize } = replica;
  const chunks = { ...replica.chunks };
  for (const record of newerRecords) {
    const chunkIndex = Math.floor(record.id / chunkSize);
    const chunk = chunks[chunkIndex]?.slice() ?? new Array<T | null>(chunkSize).fill(null);
    chunk[record.id % chunkSize] = record;
    chunks[chunkIndex] = chunk;
  }

  const olderRecords = newerRecords.flatMap((record) => findRecord(replica, record.id) ?? []);
  const sortedRecords = updateSortedRecords(replica.sortedRecords, olderRecords, newerRecords);
  return { ...replica, chunks, sortedRecords };
}
