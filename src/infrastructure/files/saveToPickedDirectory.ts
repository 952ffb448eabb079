import { Directory, File, Paths } from 'expo-file-system';
import * as z from 'zod';
import type { CachedFile, SaveStatus } from '../../services/FileService';

/** The directory picker rejects when it is cancelled, with one code on Android and one on iOS. */
const cancellationSchema = z.object({
  code: z.enum(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']),
});

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (cancellationSchema.safeParse(error).success) return null;
    throw error;
  }
}

function findUnusedName(directory: Directory, fileName: string): string {
  // An Android document provider always creates a new document, and numbers a duplicate itself.
  if (directory.uri.startsWith('content://')) return fileName;

  const { name, ext } = Paths.parse(fileName);
  let candidate = fileName;
  for (let copyNumber = 2; new File(directory, candidate).exists; copyNumber += 1) {
    candidate = `${name}_${copyNumber}${ext}`;
  }
  return candidate;
}

export async function saveToPickedDirectory(file: CachedFile): Promise<SaveStatus> {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';

  const bytes = await new File(file.uri).bytes();
  const destination = directory.createFile(findUnusedName(directory, file.name), file.mimeType);
  try {
    destination.write(bytes);
  } catch (error) {
    // A truncated file would look like a complete one.
    destination.delete();
    throw error;
  }
  return 'saved';
}
