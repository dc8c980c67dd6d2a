import { expect, test } from './support/fixtures';
import { setOffline, waitForPersistedQuery } from './support/network';
import { decodeQrCode } from './support/qrCode';

const DISPLAYED_ID_PATTERN = /^\W?[A-HJ-NP-Z2-9]{4}\s[A-HJ-NP-Z2-9]{4}\W?$/;

async function createAccount(page) {
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: 'New account' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Noor Haddad');
  await page.getByRole('radio', { name: 'Photographer' }).click();
  await page.getByRole('button', { name: 'Get my code' }).click();
}

async function expectProfileCodeOnShare(page, shortId) {
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  const qrCode = page.getByRole('img', { name: 'QR code for your profile' });
  await expect.poll(async () => decodeQrCode(await qrCode.screenshot())).toBe(`app://p/${shortId}`);
}

test('acceptance check 1: a new account gets an 8-character ID and its QR code', async ({
  openApp,
}) => {
  const page = await openApp(null);

  await createAccount(page);

  const displayedId = await page.getByText(DISPLAYED_ID_PATTERN).textContent();
  await expectProfileCodeOnShare(page, displayedId.replace(/\W/g, ''));
});

test('a cancelled sign-in stays on Sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  const googleButton = page.getByRole('button', { name: 'Continue with Google' });

  await googleButton.click();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(googleButton).toBeEnabled();
  await expect(page).toHaveURL('/sign-in');
});

test('a profile link opens after sign-in and onboarding', async ({ createUser, openApp }) => {
  const owner = await createUser({ displayName: 'Ana Duarte' });
  const page = await openApp(null, `/p/${owner.shortId}`);

  await createAccount(page);

  await expect(page.getByText('Ana Duarte')).toBeVisible();
});

test('Share works from a cold offline start', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  await waitForPersistedQuery(page, 'currentUser');

  await setOffline(page, true);
  await page.reload();

  await expectProfileCodeOnShare(page, user.shortId);
});

test('a session that is revoked elsewhere wipes the device', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  await waitForPersistedQuery(page, 'links');

  await user.api.DELETE('/auth/session');

  await expect(page.getByText("You've been signed out.")).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
