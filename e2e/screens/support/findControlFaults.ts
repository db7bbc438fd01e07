/**
 * Runs in the page. Lists the controls that lack a role, a label or a 44-point
 * target, and the scroll views that a footer has left too short to use.
 */
export function findControlFaults() {
  const MIN_TARGET_SIZE = 44;
  const NATIVE_CONTROLS = 'a, button, input, textarea';

  const listVisible = (selector: string) =>
    [
      ...document.querySelectorAll<HTMLElement>(`#root :is(${selector})`),
    ].filter(
      element =>
        !element.closest('[aria-hidden="true"]') && element.checkVisibility()
    );

  const faults: string[] = [];
  for (const control of listVisible(
    `${NATIVE_CONTROLS}, [tabindex="0"], [aria-disabled]`
  )) {
    const label = control.ariaLabel ?? control.textContent.trim();
    const name = `control "${(label || control.outerHTML).slice(0, 40)}"`;
    const { offsetWidth: width, offsetHeight: height } = control;
    if (!control.role && !control.matches(NATIVE_CONTROLS))
      faults.push(`${name} has no role`);
    if (!label) faults.push(`${name} has no label`);
    if (Math.min(width, height) < MIN_TARGET_SIZE)
      faults.push(`${name} measures ${width}x${height}`);
  }
  for (const view of listVisible('div')) {
    if (
      view.clientHeight < 2 * MIN_TARGET_SIZE &&
      view.scrollHeight > view.clientHeight &&
      getComputedStyle(view).overflowY === 'auto'
    ) {
      faults.push(`scroll view is only ${view.clientHeight} points high`);
    }
  }
  return faults;
}
