/** Runs in the page, so it can use nothing from outside its own body. */
function inspectTextNodes() {
  const TOLERANCE_PX = 1.5;
  const MIN_FONT_SIZE_PX = 9;
  // Chinese and Japanese break between any two characters.
  const WORD_OR_NUMBER =
    /[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Devanagari}]{2,}|\d[\d.,]+/gu;

  function listTextRects(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  function listMatchRects(node, pattern) {
    return [...node.data.matchAll(pattern)].map((match) =>
      listTextRects(node, match.index, match.index + match[0].length),
    );
  }

  /** A box that clips its content, or the nearest one whose background the text is drawn on. */
  function listContainers(element) {
    const ancestors = [];
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement)
      ancestors.push(ancestor);
    const background = ancestors.find(
      (ancestor) => getComputedStyle(ancestor).backgroundColor !== 'rgba(0, 0, 0, 0)',
    );
    return ancestors.filter(
      (ancestor) => ancestor === background || getComputedStyle(ancestor).overflowX === 'hidden',
    );
  }

  function findDefect(node) {
    const element = node.parentElement;
    const rects = listMatchRects(node, /\S+/g).flat();
    const isOverflowing = listContainers(element).some((container) => {
      const { left, right } = container.getBoundingClientRect();
      return rects.some(
        (rect) => rect.left < left - TOLERANCE_PX || rect.right > right + TOLERANCE_PX,
      );
    });
    if (isOverflowing) return 'overflows';

    const { fontSize, overflowY } = getComputedStyle(element);
    if (overflowY !== 'visible' && element.scrollHeight > element.clientHeight + TOLERANCE_PX)
      return 'is truncated';

    const isBroken = listMatchRects(node, WORD_OR_NUMBER).some((wordRects) =>
      wordRects.some((rect) => rect.top > wordRects[0].top + rect.height / 2),
    );
    if (isBroken) return 'breaks inside a word';

    const scale = element.getBoundingClientRect().width / element.offsetWidth;
    return Math.round(parseFloat(fontSize) * scale) < MIN_FONT_SIZE_PX ? 'is shrunk too far' : null;
  }

  const defects = [];
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.data.trim() || !node.parentElement.checkVisibility({ visibilityProperty: true }))
      continue;
    // A text field scrolls its own content.
    const defect = node.parentElement.tagName !== 'TEXTAREA' && findDefect(node);
    if (defect) defects.push(`"${node.data}" ${defect}`);
  }
  return defects;
}

/** Describes each label that overflows, is truncated, breaks inside a word or is too small to read. */
export function listLabelDefects(page) {
  return page.evaluate(inspectTextNodes);
}
