import { expect, test } from './support/fixtures';
import { insertProfileViews } from './support/profileViews';

const INSIGHTS_PATH = '/workspace?segment=insights';

test('acceptance check 9: 6 views after 4 the week before show as +50%', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  // No view is on the last day of its period, so passing midnight changes no total.
  await insertProfileViews(owner, [0, 1, 2, 3, 4, 5, 7, 8, 10, 12]);

  const page = await openApp(owner, INSIGHTS_PATH);

  const viewTotal = page.getByRole('radio', { name: 'Profile views' });
  await expect(viewTotal.getByText('6', { exact: true })).toBeVisible();
  await expect(viewTotal.getByText('+50%')).toBeVisible();
});

test('acceptance check 10: subscribing unlocks 30 and 90 days and the top links', async ({
  createUser,
  openApp,
}) => {
  const [owner, viewer] = await Promise.all([createUser(), createUser()]);
  const link = await owner.api.POST('/links', {
    body: { platform: 'youtube', handle: 'sample.maker', title: 'Showreel', isPublic: true },
  });
  await viewer.api.POST('/links/{id}/taps', { params: { path: { id: link.id } } });
  const page = await openApp(owner, INSIGHTS_PATH);

  await page.getByRole('button', { name: '30 days, requires Pro' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByRole('button', { name: 'Succeed' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuemax', '30');
  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuemax', '90');
  await expect(page.getByRole('listitem', { name: 'Showreel, 1 tap' })).toBeVisible();
});
