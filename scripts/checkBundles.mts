import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const EXPORT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE =
  /^\/?(dev|test|e2e|benchmarks)\/|^\/?src\/.*\.test\.|\/react-native-web\//;

function readJson(path: string) {
  return JSON.parse(readFileSync(`${EXPORT_DIRECTORY}/${path}`, 'utf8'));
}

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const bundlePath: string = fileMetadata[platform].bundle;
  const byteCount = statSync(`${EXPORT_DIRECTORY}/${bundlePath}`).size;
  const sources: string[] = readJson(`${bundlePath}.map`).sources;
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode from ${sources.length} modules`);

  assert(
    byteCount <= MAX_BYTECODE_BYTES,
    `${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`,
  );
  assert(
    sources.includes('/src/App.tsx'),
    `${platform} source map paths are not relative to the root`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
}
