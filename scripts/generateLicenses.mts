import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'src/pages/settings/licenses.json';

function readJson(path: string) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function findCopyright(packageDirectory: string) {
  const fileName = readdirSync(packageDirectory).findLast((name) => /^licen[cs]e/i.test(name));
  if (!fileName) return null;
  const licenseText = readFileSync(`${packageDirectory}/${fileName}`, 'utf8');
  const line = /^Copyright [(©\d].*/m.exec(licenseText)?.[0];
  return line?.replace(/[`<>]|\s*[(<]?(https?:|\S+@).*/g, '').trim() ?? null;
}

const licenses = Object.keys(readJson('package.json').dependencies).map((name) => ({
  name,
  license: readJson(`node_modules/${name}/package.json`).license,
  copyright: findCopyright(`node_modules/${name}`),
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
