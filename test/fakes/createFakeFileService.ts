export function createFakeFileService() {
  return {};
}
