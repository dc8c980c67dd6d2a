import { enableBrowserDragging } from './enableBrowserDragging';

const STYLES = `
  /* Fields draw their own focus border. */
  input, textarea { outline: none; }

  /* A covered screen keeps its layout. With rows of height 0, a list would render all of them. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
`;

/** Makes the browser preview look and behave like the phone app. */
export function prepareBrowser() {
  document.head.append(Object.assign(document.createElement('style'), { textContent: STYLES }));
  enableBrowserDragging();
}
