import { randomUUID } from 'node:crypto';

/** Creates public website links with the given titles, in a new group if `groupName` is given. */
export async function createLinks(user, titles, groupName) {
  const group = groupName && (await user.api.POST('/link-groups', { body: { name: groupName } }));
  const links = titles.map((title) => ({
    platform: 'website',
    url: `https://example.com/${encodeURIComponent(title)}`,
    title,
    groupId: group?.id,
    isPublic: true,
  }));
  await user.api.POST('/links/batch', { body: { links } });
}

export function subscribeToPro(user) {
  return user.api.POST('/subscription/receipts', { body: { receipt: `dev:${randomUUID()}` } });
}

export function getRow(page, title) {
  return page.getByTestId('link-list').getByLabel(new RegExp(`^${title}, `));
}

/**
 * Puts a finger on the drag handle of the row `title` and moves it down by `distance` points.
 * Playwright's touchscreen can only tap, so the events go through the DevTools protocol.
 * @returns {Promise<() => Promise<void>>} A function that lifts the finger.
 */
export async function startDrag(page, title, distance) {
  const handle = page.getByTestId(`drag-handle-${title}`);
  // Waits until no transition moves or covers the handle.
  await handle.hover();
  const box = await handle.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const startTime = Date.now();
  const dispatchTouch = (type, offset) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      // Auto-scroll takes its direction from the velocity, which must not depend on machine load.
      timestamp: (startTime + Math.abs(offset)) / 1000,
      touchPoints: [{ x: box.x + box.width / 2, y: box.y + box.height / 2 + offset }],
    });

  await dispatchTouch('touchStart', 0);
  const stepCount = Math.ceil(Math.abs(distance) / 8);
  for (let step = 1; step <= stepCount; step += 1) {
    await page.evaluate('new Promise(requestAnimationFrame)');
    await dispatchTouch('touchMove', (distance * step) / stepCount);
  }
  return () => dispatchTouch('touchEnd', distance);
}
