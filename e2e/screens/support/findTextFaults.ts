/**
 * Runs in the page. Lists the texts that overflow, are clipped, break inside a
 * word, or show a translation key or placeholder. Only data, such as an address,
 * may end in an ellipsis: `labels` are the app's own texts, which may not.
 */
export function findTextFaults({
  labels,
  namespaces,
}: {
  labels: string[];
  namespaces: string[];
}) {
  const TOLERANCE_PX = 1.5;
  const untranslatedPattern = new RegExp(
    `\\b(${namespaces.join('|')})\\.[a-zA-Z]|\\{\\{|\\b(undefined|null|NaN)\\b`
  );

  function countLines(node: Text, start: number, end: number) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
    // Chromium reports an ellipsized line twice.
    return new Set(boxes.map(({ top }) => top)).size;
  }

  /** An email address or a URL can be wider than any line. */
  function findBrokenWord(node: Text) {
    const words = node.data.matchAll(/\S*(?:@|:\/\/)\S*|(\p{L}+|\d[\d.,:]*)/gu);
    return [...words].find(
      ({ 1: word, index }) =>
        word && countLines(node, index, index + word.length) > 1
    )?.[0];
  }

  /** True if `box` leaves an ancestor along an axis that does not scroll. */
  function isOverflowing(box: DOMRect, element: Element) {
    let canScrollX = false;
    let canScrollY = false;
    for (let parent = element; parent; parent = parent.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(parent);
      if (display === 'contents' || display === 'inline') continue;
      // The map pans, and the sheet is dragged up before its content scrolls.
      if (parent.matches('.maplibregl-marker')) return false;
      canScrollX ||= overflowX === 'auto';
      canScrollY ||= overflowY === 'auto';
      const bounds = parent.getBoundingClientRect();
      const excessX = Math.max(
        bounds.left - box.left,
        box.right - bounds.right
      );
      const excessY = Math.max(
        bounds.top - box.top,
        box.bottom - bounds.bottom
      );
      if (!canScrollX && excessX > TOLERANCE_PX) return true;
      if (!canScrollY && overflowY !== 'visible' && excessY > TOLERANCE_PX)
        return true;
    }
    return false;
  }

  function findFault(node: Text) {
    const element = node.parentElement;
    if (untranslatedPattern.test(node.data)) return 'is not translated';
    const { textOverflow } = getComputedStyle(element);
    const isTruncated =
      textOverflow === 'ellipsis' &&
      (element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
        element.scrollHeight > element.clientHeight + TOLERANCE_PX);
    if (isTruncated) {
      return labels.includes(node.data) || node.data.includes('€')
        ? 'is truncated'
        : undefined;
    }
    const brokenWord = findBrokenWord(node);
    if (brokenWord) return `breaks inside "${brokenWord}"`;
    return isOverflowing(element.getBoundingClientRect(), element)
      ? 'overflows or is clipped'
      : undefined;
  }

  // Tabular figures are all about as wide as the widest digit, so the result
  // does not depend on the digits of a generated id, an amount or the time.
  const digitStyle = document.createElement('style');
  digitStyle.textContent =
    '* { font-variant-numeric: tabular-nums !important }';
  document.head.append(digitStyle);

  const faults: string[] = [];
  const walker = document.createTreeWalker(
    document.getElementById('root'),
    NodeFilter.SHOW_TEXT
  );
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement;
    if (element.closest('[aria-hidden="true"]') || !element.checkVisibility())
      continue;
    const fault = findFault(node);
    if (fault) faults.push(`text "${node.data.slice(0, 40)}" ${fault}`);
  }
  digitStyle.remove();
  return faults;
}
