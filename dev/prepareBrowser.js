import { enableBrowserDragging } from './enableBrowserDragging';

/** Makes the browser preview look and behave like the phone app. */
export function prepareBrowser() {
  const style = document.createElement('style');
  // Fields draw their own focus border.
  style.textContent = 'input, textarea { outline: none; }';
  document.head.append(style);

  enableBrowserDragging();
}
