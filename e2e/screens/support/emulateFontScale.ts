/**
 * Runs in the page. Applies a phone's font scale, which react-native-web fixes
 * at 1: first to useWindowDimensions, then to each text, within its own
 * allowFontScaling and maxFontSizeMultiplier. Those props do not reach the DOM,
 * so they are read from React's fibers, as React DevTools does.
 */
export async function emulateFontScale(fontScale: number) {
  const root = document.getElementById('root');
  const getFiber = element =>
    element[Object.keys(element).find(key => key.startsWith('__reactFiber$'))];

  /** Returns the fibers of the components that render `element` as their root. */
  function listOwners(element) {
    const owners = [];
    let fiber = getFiber(element)?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      owners.push(fiber);
    }
    return owners;
  }

  function getTextScale(element) {
    const props = listOwners(element).map(fiber => fiber.memoizedProps ?? {});
    if (props.some(({ allowFontScaling }) => allowFontScaling === false)) {
      return 1;
    }
    return Math.min(
      fontScale,
      ...props.map(
        ({ maxFontSizeMultiplier }) => maxFontSizeMultiplier || fontScale
      )
    );
  }

  for (const fiber of new Set(
    [...root.querySelectorAll('*')].flatMap(listOwners)
  )) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      const dimensions = hook.queue?.lastRenderedState;
      if (dimensions?.fontScale)
        hook.queue.dispatch({ ...dimensions, fontScale });
    }
  }
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);

  document.getElementById('font-scale')?.remove();
  if (fontScale === 1) return;
  const rules = new Set();
  const texts = [
    ...root.querySelectorAll<HTMLElement>('[dir], input, textarea'),
  ];
  const keys = texts.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getTextScale(element);
    const key = `${fontSize}/${lineHeight}*${scale}`;
    rules.add(`#root [data-font="${key}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`);
    return key;
  });
  texts.forEach((element, index) => (element.dataset.font = keys[index]));
  const style = document.createElement('style');
  style.id = 'font-scale';
  style.textContent = [...rules].join('\n');
  document.head.append(style);
}
