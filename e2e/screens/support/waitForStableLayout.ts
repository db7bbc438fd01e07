/** Runs in the page. Resolves once the DOM has not changed for two frames. */
export async function waitForStableLayout() {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, {
    attributes: true,
    childList: true,
    subtree: true,
  });
  await document.fonts.ready;
  while (stableFrameCount++ <= 2) await new Promise(requestAnimationFrame);
  observer.disconnect();
}
