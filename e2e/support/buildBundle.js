import { request } from '@playwright/test';

import { APP_URL } from './servers';

/** Makes Metro build the web bundle before the first test, whose timeout would not cover it. */
export default async function buildBundle() {
  const client = await request.newContext({ baseURL: APP_URL, failOnStatusCode: true, timeout: 0 });
  const html = await (await client.get('/', { headers: { Accept: 'text/html' } })).text();
  await client.get(html.match(/<script src="([^"]+)"/)[1].replaceAll('&amp;', '&'));
  await client.dispose();
}
