import { generateSnapshot } from './generator/generateSnapshot';
import { readSnapshot, type Snapshot } from './snapshot';

/** The snapshot in `directory`, or the generated one when no directory is given. */
export function loadSnapshot(directory: string | undefined): Snapshot {
  return directory ? readSnapshot(directory) : generateSnapshot();
}
