import { API_URL } from './servers';

const OFFLINE_KEY = 'e2e.isOffline';

/**
 * Lets setOffline control navigator.onLine. Playwright's own offline mode would also cut the page
 * off from Metro, whereas a phone starts its installed bundle without a connection.
 */
export async function installOfflineSwitch(context) {
  await context.addInitScript((key) => {
    Object.defineProperty(navigator, 'onLine', {
      get: () => sessionStorage.getItem(key) !== 'true',
    });
  }, OFFLINE_KEY);
}

function abortRequest(route) {
  return route.abort('internetdisconnected');
}

/** Turns airplane mode on or off for an open page. The setting survives a reload. */
export async function setOffline(page, isOffline) {
  if (isOffline) await page.route(`${API_URL}/**`, abortRequest);
  else await page.unroute(`${API_URL}/**`, abortRequest);

  await page.evaluate(
    ([key, value]) => {
      sessionStorage.setItem(key, value);
      navigator.connection.dispatchEvent(new Event('change'));
    },
    [OFFLINE_KEY, String(isOffline)],
  );
}

/** @param {string} pattern A method and a path in which `*` is one segment, as in "GET /p/*". */
async function routeRequests(page, pattern, handleRoute) {
  const [method, path] = pattern.split(' ');
  const pathPattern = new RegExp(`^${path.replaceAll('*', '[^/]+')}$`);
  await page.route(
    (url) => url.origin === API_URL && pathPattern.test(url.pathname),
    (route) => (route.request().method() === method ? handleRoute(route) : route.fallback()),
  );
}

export function failRequests(page, pattern, code = 'internal_error') {
  const status = code === 'unauthorized' ? 401 : 500;
  return routeRequests(page, pattern, (route) =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}

/** Leaves the matching requests without a response. */
export function stallRequests(page, pattern) {
  return routeRequests(page, pattern, () => {});
}

export function stubResponse(page, pattern, body) {
  return routeRequests(page, pattern, (route) => route.fulfill({ json: body }));
}

/** Waits until the query with the key root `name` is in the device's offline cache. */
export async function waitForPersistedQuery(page, name) {
  await page.waitForFunction(
    (text) => Object.values(localStorage).some((value) => value.includes(text)),
    `"queryKey":["${name}"`,
  );
}
