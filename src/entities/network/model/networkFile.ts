import type { FileStorage } from '../../../shared/services/storage';
import { decodeNetwork, encodeNetwork, type SyncedNetworkData } from './networkFormat';

const TEMPORARY_FILE_NAME = 'network.tmp';
const FILE_NAME_PATTERN = /^network-(\d+)\.json$/;

function getFileName(generation: number): string {
  return `network-${generation}.json`;
}

/** The generation numbers of the stored files, newest first. */
async function listGenerations(fileStorage: FileStorage): Promise<number[]> {
  const fileNames = await fileStorage.listFiles();
  return fileNames
    .flatMap((fileName) => FILE_NAME_PATTERN.exec(fileName)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => second - first);
}

/** Resolves to null when there is no file or it is corrupt. */
export async function readNetworkFile(fileStorage: FileStorage): Promise<SyncedNetworkData | null> {
  const [latestGeneration] = await listGenerations(fileStorage);
  if (latestGeneration === undefined) return null;
  return decodeNetwork(await fileStorage.readFile(getFileName(latestGeneration)));
}

/**
 * Only a move to a new name is atomic. The data gets its final name after it is complete and the
 * older files go last, so an interruption at any step leaves the old data or the new.
 */
export async function writeNetworkFile(
  fileStorage: FileStorage,
  data: SyncedNetworkData,
): Promise<void> {
  const oldGenerations = await listGenerations(fileStorage);
  const newGeneration = (oldGenerations[0] ?? 0) + 1;
  await fileStorage.writeFile(TEMPORARY_FILE_NAME, encodeNetwork(data));
  await fileStorage.moveFile(TEMPORARY_FILE_NAME, getFileName(newGeneration));
  for (const generation of oldGenerations) await fileStorage.deleteFile(getFileName(generation));
}
