/**
 * Runs in the page. Lists targets under 48 pt, text outside the screen or its control, and words
 * that are broken across lines.
 */
export function findLayoutProblems() {
  const MIN_TARGET_SIZE = 48;
  const CONTROL_SELECTOR =
    'button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const root =
    document.querySelector('[aria-modal]') ?? document.querySelector('[data-testid=app]');

  function findSmallTargets() {
    return [...root.querySelectorAll(CONTROL_SELECTOR)]
      .filter((control) => control.checkVisibility())
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE)
      .map(
        (control) => `"${control.ariaLabel}" is ${control.offsetWidth} × ${control.offsetHeight}`,
      );
  }

  function findWordProblems(textNode) {
    const bounds = (
      textNode.parentElement.closest(CONTROL_SELECTOR) ?? root
    ).getBoundingClientRect();
    return [...textNode.data.matchAll(/[\p{L}\p{N}]+/gu)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (new Set(rects.map(({ top }) => top)).size > 1)
        return [`"${word}" is broken across lines`];
      const isOutside = rects.some(
        ({ left, right }) => left < bounds.left - 1 || right > bounds.right + 1,
      );
      return isOutside ? [`"${word}" overflows horizontally`] : [];
    });
  }

  // A map pin may sit across the map's edge.
  const textNodes = [...root.querySelectorAll(':not([data-testid=stub-map] *)')]
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE);

  return [...findSmallTargets(), ...textNodes.flatMap(findWordProblems)];
}
