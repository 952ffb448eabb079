import fc from 'fast-check';
import { buildErrorEvent } from './buildErrorEvent';

const FRAME_LIKE_TEXT = '\n    at MARKER (index.android.bundle:1:4242)';

function buildHermesError(frameLines) {
  const error = new TypeError('Invalid amount');
  error.stack = ['TypeError: Invalid amount', ...frameLines].join('\n');
  return error;
}

function buildErrorWithReassignedMessage() {
  const error = new Error(`Note:${FRAME_LIKE_TEXT}`);
  return Object.assign(error, { stack: error.stack, message: 'Saving failed' });
}

test('keeps the type and script frames of an Android release error', () => {
  const error = buildHermesError([
    '    at saveExpense (address at index.android.bundle:1:912345)',
    '    at apply (native)',
    '    at ?anon_0_ (address at index.android.bundle:1:88)',
  ]);

  expect(buildErrorEvent(error)).toEqual({
    name: 'error_thrown',
    type: 'TypeError',
    frames: ['saveExpense (index.android.bundle:1:912345)', '?anon_0_ (index.android.bundle:1:88)'],
  });
});

test('removes the installation directory from an iOS frame', () => {
  const error = buildHermesError([
    '    at render (address at /var/containers/Bundle/Application/5F1C-77AB/Dayworth.app/main.jsbundle:1:42)',
  ]);

  expect(buildErrorEvent(error).frames).toEqual(['render (main.jsbundle:1:42)']);
});

test('removes the host and query from a development frame', () => {
  const error = buildHermesError([
    '    at render (http://localhost:8081/index.bundle?platform=ios&dev=true:310:17)',
  ]);

  expect(buildErrorEvent(error).frames).toEqual(['render (index.bundle:310:17)']);
});

test('keeps the frames of a real error', () => {
  function createError() {
    return new RangeError('Line one\nLine two');
  }

  expect(buildErrorEvent(createError()).frames[0]).toMatch(
    /^createError \(buildErrorEvent\.test\.ts:\d+:\d+\)$/,
  );
});

test('keeps at most 20 frames', () => {
  const error = buildHermesError(Array(500).fill('    at recurse (main.jsbundle:1:42)'));

  expect(buildErrorEvent(error).frames).toHaveLength(20);
});

test('reports no frames for an error without a stack', () => {
  const error = Object.assign(new Error('Failed'), { stack: undefined });

  expect(buildErrorEvent(error).frames).toEqual([]);
});

test.each([
  ['a message', new Error('MARKER')],
  ['a multi-line message', new Error('Note:\nMARKER\n  at MARKER')],
  ['a message line that resembles a frame', new Error(`Note:${FRAME_LIKE_TEXT}`)],
  ['a message that was reassigned', buildErrorWithReassignedMessage()],
  ['a custom name', Object.assign(new Error('Failed'), { name: 'MARKER' })],
  ['a multi-line name', Object.assign(new Error(), { name: `Error${FRAME_LIKE_TEXT}` })],
  ['a cause', new Error('Failed', { cause: new Error('MARKER') })],
  ['a custom property', Object.assign(new Error('Failed'), { code: 'MARKER' })],
  ['a thrown string', 'MARKER'],
  ['a thrown object', { name: 'MARKER', message: '', stack: FRAME_LIKE_TEXT }],
])('drops %s', (_description, error) => {
  expect(JSON.stringify(buildErrorEvent(error))).not.toContain('MARKER');
});

test.each([null, undefined, 4242])('reports a thrown %s as NonError', (value) => {
  expect(buildErrorEvent(value)).toEqual({ name: 'error_thrown', type: 'NonError', frames: [] });
});

test('gives the same frames whatever the message', () => {
  const messageArbitrary = fc
    .array(fc.oneof(fc.string(), fc.constantFrom('\n', '\r\n', FRAME_LIKE_TEXT)))
    .map((parts) => parts.join(''));

  fc.assert(
    fc.property(messageArbitrary, (message) => {
      const error = new Error(message);
      error.stack = `Error: ${message}\n    at render (main.jsbundle:1:42)`;

      expect(buildErrorEvent(error).frames).toEqual(['render (main.jsbundle:1:42)']);
    }),
    { seed: 1, numRuns: 500 },
  );
});
