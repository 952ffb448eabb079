import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { CachedFile, FileService, PickResult } from '../../services/FileService';
import { saveToPickedDirectory } from './saveToPickedDirectory';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print and expo-document-picker write to cache directories of their own. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

function prepareExportFile(name: string): File {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  exportDirectory.create({ idempotent: true });
  return new File(exportDirectory, name);
}

function writeCacheFile(name: string, mimeType: string, text: string): Promise<CachedFile> {
  // The executor turns an exception of the synchronous calls into a rejection.
  return new Promise((resolve) => {
    const file = prepareExportFile(name);
    file.write(text);
    resolve({ uri: file.uri, name, mimeType });
  });
}

async function moveToCache(uri: string, name: string, mimeType: string): Promise<CachedFile> {
  const destination = prepareExportFile(name);
  await new File(uri).move(destination, { overwrite: true });
  return { uri: destination.uri, name, mimeType };
}

async function pickFile(maxByteCount: number): Promise<PickResult> {
  // Messaging apps and cloud drives can give a JSON file any MIME type.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const copy = new File(asset.uri);
  try {
    // `asset.size` is missing for some Android providers.
    if (copy.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
}

function clearCache(): Promise<void> {
  return new Promise((resolve) => {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    resolve();
  });
}

export function createDeviceFileService(): FileService {
  return {
    writeCacheFile,
    moveToCache,
    saveToDirectory: saveToPickedDirectory,
    share: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
    pickFile,
    clearCache,
  };
}
