import { estimateLineCount } from './textMetrics';

// At this size a line holds ten narrow characters.
const WIDTH = 135;
const FONT_SIZE = 20;

test.each([
  ['empty text', '', 0],
  ['words that fill one line', 'bus ticket', 1],
  ['a word that does not fit the rest of a line', 'taxi ticket', 2],
  ['a word longer than a line', 'a'.repeat(25), 3],
  ['capitals, at double width', 'W'.repeat(25), 5],
  ['Han characters, at double width', '账'.repeat(25), 5],
  ['line breaks, which print as spaces', 'a\n\n\nb', 1],
])('counts the lines of %s', (_description, text, expectedLineCount) => {
  expect(estimateLineCount(text, WIDTH, FONT_SIZE)).toBe(expectedLineCount);
});
