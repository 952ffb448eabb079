import type { CachedFile, FileService } from '../../src/services/FileService';
import type { PreviewOptions } from '../preview/previewOptions';

function downloadFile({ uri, name }: CachedFile): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}

function openFileInput(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/**
 * Object URLs stand in for the cache. Both Save and Share download the file. `fail=save` also fails
 * the cleanup of Delete All Data.
 */
export function createBrowserFileService({ fail }: PreviewOptions): FileService {
  const objectUrls: string[] = [];

  function cacheContent(content: BlobPart, name: string, mimeType: string): CachedFile {
    const uri = URL.createObjectURL(new Blob([content], { type: mimeType }));
    objectUrls.push(uri);
    return { uri, name, mimeType };
  }

  return {
    writeCacheFile: (name, mimeType, text) => Promise.resolve(cacheContent(text, name, mimeType)),
    async moveToCache(uri, name, mimeType) {
      const response = await fetch(uri);
      return cacheContent(await response.blob(), name, mimeType);
    },
    saveToDirectory(file) {
      if (fail === 'save') return Promise.reject(new Error('Injected failure: fail=save'));
      downloadFile(file);
      return Promise.resolve('saved');
    },
    share(file) {
      downloadFile(file);
      return Promise.resolve();
    },
    async pickFile(maxByteCount) {
      const file = await openFileInput();
      if (!file) return { status: 'cancelled' };
      if (file.size > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
    },
    clearCache() {
      if (fail === 'save') return Promise.reject(new Error('Injected failure: fail=save'));
      for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
      return Promise.resolve();
    },
  };
}
