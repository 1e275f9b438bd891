import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '../shared/services/storage';

const DIRECTORY_NAME = 'data';

/** Creates the directory if it is missing, and turns a synchronous error into a rejection. */
async function runInDirectory<Result>(
  operation: (directory: Directory) => Result | Promise<Result>,
): Promise<Result> {
  // The system may empty `Paths.cache`, which would leave an offline rider without stop data.
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return operation(directory);
}

export const fileStorage: FileStorage = {
  listFiles: () => runInDirectory((directory) => directory.list().map((file) => file.name)),
  readFile: (fileName) => runInDirectory((directory) => new File(directory, fileName).text()),
  writeFile: (fileName, contents) =>
    runInDirectory((directory) => new File(directory, fileName).write(contents)),
  moveFile: (sourceName, targetName) =>
    runInDirectory((directory) =>
      new File(directory, sourceName).move(new File(directory, targetName)),
    ),
  deleteFile: (fileName) => runInDirectory((directory) => new File(directory, fileName).delete()),
};
