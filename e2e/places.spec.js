import { expect, test } from './support/fixtures';

test('an airport found by its code is saved', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/places');

  await page.getByRole('button', { name: 'Add place' }).click();
  await page.getByRole('searchbox').fill('LHR');
  await page.getByRole('button', { name: 'Heathrow' }).first().click();

  await expect(page.getByRole('link', { name: 'Heathrow' })).toBeVisible();
  await expect(page.getByText('1 of 5 places')).toBeVisible();
});
