const STACK_ATTRIBUTE = 'data-screen-stack';

/**
 * On a phone, a screen under another keeps its size. React Navigation's web stack gives it
 * `display: none`, and a FlashList whose rows all measure zero then mounts every one of them.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = `[${STACK_ATTRIBUTE}] > [aria-hidden='true'] { display: flex !important; visibility: hidden; }`;
  document.head.append(style);

  // The stack is marked when it first covers a screen. A `[style*=...]` selector would need no mark,
  // but it makes Chromium serialise the inline style of every animated view in every frame.
  new MutationObserver((records) => {
    for (const { target } of records) {
      if (target instanceof HTMLElement && target.style.display === 'none') {
        target.parentElement?.toggleAttribute(STACK_ATTRIBUTE, true);
      }
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}
