/**
 * On a phone, a screen under another keeps its size. React Navigation's web stack gives it
 * `display: none`, and a FlashList whose rows all measure zero then mounts every one of them.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }`;
  document.head.append(style);
}
