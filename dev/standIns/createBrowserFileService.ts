import type { FileService } from '../../src/services/FileService';
import type { PreviewOptions } from '../preview/previewOptions';

export function createBrowserFileService(options: PreviewOptions): FileService {
  return options;
}
