/** A generated file in the app's cache. */
export interface CachedFile {
  uri: string;
  /** Includes the extension, from which iOS takes the type of a shared file. */
  name: string;
  mimeType: string;
}

export type SaveStatus = 'saved' | 'cancelled';

export type PickResult =
  { status: 'picked'; bytes: Uint8Array } | { status: 'tooLarge' } | { status: 'cancelled' };

export interface FileService {
  /** Writes `text` as UTF-8. It replaces a cached file of the same name. */
  writeCacheFile(name: string, mimeType: string, text: string): Promise<CachedFile>;
  /** Moves the file at `uri` into the cache. It replaces a cached file of the same name. */
  moveToCache(uri: string, name: string, mimeType: string): Promise<CachedFile>;
  /** Copies `file` to a directory that the user picks, and overwrites nothing there. */
  saveToDirectory(file: CachedFile): Promise<SaveStatus>;
  /** Resolves when the share sheet closes. Neither platform reports whether the user cancelled. */
  share(file: CachedFile): Promise<void>;
  /** Reads a file of any type that the user picks, unless it exceeds `maxByteCount`. */
  pickFile(maxByteCount: number): Promise<PickResult>;
  /** Deletes every generated file, and every copy of a picked one. */
  clearCache(): Promise<void>;
}
