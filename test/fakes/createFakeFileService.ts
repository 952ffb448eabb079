/**
 * `cachedFiles` maps a name to `{ uri, name, mimeType }` with `text` or `sourceUri`, and
 * `savedFiles` and `sharedFiles` list the same entries. A test can assign `saveOutcome` ('saved',
 * 'cancelled' or 'failed') and `pickedBytes`, where null cancels the picker.
 */
export function createFakeFileService() {
  function cacheFile(name, mimeType, content) {
    const file = { uri: `file:///cache/${name}`, name, mimeType };
    service.cachedFiles.set(name, { ...file, ...content });
    return file;
  }

  function getCachedFile({ name }) {
    if (!service.cachedFiles.has(name)) throw new Error(`File ${name} is not in the cache`);
    return service.cachedFiles.get(name);
  }

  const service = {
    cachedFiles: new Map(),
    savedFiles: [],
    sharedFiles: [],
    saveOutcome: 'saved',
    pickedBytes: null,
    writeCacheFile: async (name, mimeType, text) => cacheFile(name, mimeType, { text }),
    moveToCache: async (sourceUri, name, mimeType) => cacheFile(name, mimeType, { sourceUri }),
    async saveToDirectory(file) {
      if (service.saveOutcome === 'failed') throw new Error('Injected failure in saveToDirectory');
      if (service.saveOutcome === 'saved') service.savedFiles.push(getCachedFile(file));
      return service.saveOutcome;
    },
    share: async (file) => void service.sharedFiles.push(getCachedFile(file)),
    async pickFile(maxByteCount) {
      const bytes = service.pickedBytes;
      if (!bytes) return { status: 'cancelled' };
      return bytes.length > maxByteCount ? { status: 'tooLarge' } : { status: 'picked', bytes };
    },
    clearCache: async () => service.cachedFiles.clear(),
  };
  return service;
}
