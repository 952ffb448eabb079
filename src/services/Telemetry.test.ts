import path from 'node:path';
import ts from 'typescript';

const SNIPPET_PATH = path.join(__dirname, 'snippet.ts');
const COMPILER_OPTIONS = { strict: true, noEmit: true, lib: ['lib.es5.d.ts'], types: [] };

function listCompileErrors(statement) {
  const source = `
    import type { Telemetry } from './Telemetry';
    declare const telemetry: Telemetry;
    declare const record: { amount: number; name: string; note: string; date: string };
    ${statement}`;
  const host = ts.createCompilerHost(COMPILER_OPTIONS);
  host.readFile = (filePath) =>
    path.resolve(filePath) === SNIPPET_PATH ? source : ts.sys.readFile(filePath);
  const program = ts.createProgram([SNIPPET_PATH], COMPILER_OPTIONS, host);
  return program
    .getSemanticDiagnostics(program.getSourceFile(SNIPPET_PATH))
    .map(({ messageText }) => ts.flattenDiagnosticMessageText(messageText, '\n'));
}

test.each([
  "telemetry.track('expense_saved')",
  "telemetry.track('screen_viewed', { screen: 'Home' })",
])('%s compiles', (statement) => {
  expect(listCompileErrors(statement)).toEqual([]);
});

test.each([
  'telemetry.track(record.note)',
  'telemetry.track(record.amount)',
  "telemetry.track('expense_saved', { amount: record.amount })",
  "telemetry.track('attendance_marked', { date: record.date })",
  "telemetry.track('screen_viewed', { screen: record.name })",
  "telemetry.track('screen_viewed', { screen: 'Home', note: record.note })",
])('%s does not compile', (statement) => {
  expect(listCompileErrors(statement)).toHaveLength(1);
});
