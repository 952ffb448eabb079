import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createDeviceFileService } from './createDeviceFileService';

// expo-file-system runs on the in-memory file system that Expo ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileService = createDeviceFileService();

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

function writeReport(text = 'date,amount') {
  return fileService.writeCacheFile('report.csv', 'text/csv', text);
}

function createLibraryFile(directoryName, text) {
  const file = Paths.cache.createDirectory(directoryName).createFile('generated-name', null);
  file.write(text);
  return file;
}

function mockPickedDirectory() {
  const directory = Paths.document.createDirectory('picked');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return directory;
}

function mockPickedFile(text) {
  const copy = createLibraryFile('DocumentPicker', text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  return copy;
}

describe('cache', () => {
  test('replaces a cached file of the same name', async () => {
    await writeReport('first version');

    const { uri } = await writeReport('second');

    expect(await new File(uri).text()).toBe('second');
  });

  test('moves a printed file over a cached file of the same name', async () => {
    await fileService.writeCacheFile('slip.pdf', 'application/pdf', 'old');
    const printedFile = createLibraryFile('Print', '%PDF');

    const { uri } = await fileService.moveToCache(printedFile.uri, 'slip.pdf', 'application/pdf');

    expect(uri).toMatch(/\/slip\.pdf$/);
    expect(await new File(uri).text()).toBe('%PDF');
  });

  test('clears exports, printed files and copies of picked files', async () => {
    await writeReport();
    createLibraryFile('Print', '%PDF');
    createLibraryFile('DocumentPicker', '{}');

    await fileService.clearCache();

    expect(Paths.cache.list()).toEqual([]);
  });

  test('clears a cache that was never used', async () => {
    await expect(fileService.clearCache()).resolves.toBeUndefined();
  });
});

describe('saveToDirectory', () => {
  test('copies the file to the picked directory', async () => {
    const directory = mockPickedDirectory();

    await fileService.saveToDirectory(await writeReport());

    expect(await new File(directory, 'report.csv').text()).toBe('date,amount');
  });

  test('numbers a name that is taken', async () => {
    const directory = mockPickedDirectory();
    await fileService.saveToDirectory(await writeReport());

    await fileService.saveToDirectory(await writeReport());

    expect(
      directory
        .list()
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['report.csv', 'report_2.csv']);
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'reads %s as a cancellation',
    async (code) => {
      jest
        .spyOn(Directory, 'pickDirectoryAsync')
        .mockRejectedValue(Object.assign(new Error(), { code }));

      expect(await fileService.saveToDirectory(await writeReport())).toBe('cancelled');
    },
  );

  test('propagates any other picker error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No activity'));

    await expect(fileService.saveToDirectory(await writeReport())).rejects.toThrow('No activity');
  });

  test('leaves only the cached file after a failed write', async () => {
    const directory = mockPickedDirectory();
    const file = await writeReport();
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left');
    });

    await expect(fileService.saveToDirectory(file)).rejects.toThrow('No space left');

    expect(directory.list()).toEqual([]);
    expect(new File(file.uri).exists).toBe(true);
  });
});

test('shares a file with its MIME type', async () => {
  const file = await writeReport();

  await fileService.share(file);

  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

describe('pickFile', () => {
  test('reads a file of exactly maxByteCount', async () => {
    mockPickedFile('{}');

    const { bytes } = await fileService.pickFile(2);

    expect([...bytes]).toEqual([0x7b, 0x7d]);
  });

  test('refuses a larger file without reading it', async () => {
    mockPickedFile('{ }');
    const readBytes = jest.spyOn(File.prototype, 'bytes');

    expect(await fileService.pickFile(2)).toEqual({ status: 'tooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('deletes the copy that the picker made', async () => {
    const copy = mockPickedFile('{}');

    await fileService.pickFile(2);

    expect(copy.exists).toBe(false);
  });

  test('reports a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileService.pickFile(2)).toEqual({ status: 'cancelled' });
  });
});
