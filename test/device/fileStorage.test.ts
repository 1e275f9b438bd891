import { resetNativeMocks } from './nativeMocks';
import { File } from 'expo-file-system';
import { fileStorage } from '../../src/device/fileStorage';

beforeEach(resetNativeMocks);

it('lists no files on a fresh install', async () => {
  await expect(fileStorage.listFiles()).resolves.toEqual([]);
});

it('reads the last contents written', async () => {
  await fileStorage.writeFile('stops.json', 'old contents');
  await fileStorage.writeFile('stops.json', 'new');

  await expect(fileStorage.readFile('stops.json')).resolves.toBe('new');
});

it('rejects a read of a missing file', async () => {
  await expect(fileStorage.readFile('stops.json')).rejects.toThrow();
});

it('rejects when the synchronous native write throws', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileStorage.writeFile('stops.json', '[]')).rejects.toThrow('ENOSPC');
});

it('moves a file to a new name', async () => {
  await fileStorage.writeFile('stops.tmp', '[]');

  await fileStorage.moveFile('stops.tmp', 'stops.json');

  await expect(fileStorage.listFiles()).resolves.toEqual(['stops.json']);
});

it('rejects a move to an existing name', async () => {
  await fileStorage.writeFile('stops.tmp', 'new');
  await fileStorage.writeFile('stops.json', 'old');

  await expect(fileStorage.moveFile('stops.tmp', 'stops.json')).rejects.toThrow();
});

it('deletes a file', async () => {
  await fileStorage.writeFile('stops.json', '[]');

  await fileStorage.deleteFile('stops.json');

  await expect(fileStorage.listFiles()).resolves.toEqual([]);
});
