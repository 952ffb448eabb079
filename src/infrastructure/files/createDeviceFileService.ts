import type { FileService } from '../../services/FileService';

export function createDeviceFileService(): FileService {
  return {};
}
