const COVERED_SCREEN = '[aria-hidden="true"][style*="display: none"]';

/**
 * A phone keeps a covered screen laid out. In a browser the navigator collapses it, so its list
 * would measure every row as empty and lose its place.
 */
export function keepCoveredScreensLaidOut() {
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = `${COVERED_SCREEN} { display: flex !important; visibility: hidden }`;
}
