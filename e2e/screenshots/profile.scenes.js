import { failRequests, setOffline, stallRequests } from '../support/network';
import { defineScene } from './defineScene';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Okonkwo de la Fuente';
const LONG_BIO = 'Documentaries, brand stories and music videos. '.repeat(3).trim();

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

defineScene('profile-onboarding', async ({ page, t, open, signInUser }) => {
  await open('/', { user: await signInUser(crypto.randomUUID()) });
  await page.getByLabel(t('profile.form.name'), { exact: true }).fill('Maya Okafor');
  await page.getByLabel(t('profile.form.bio')).fill('Short documentaries and brand stories.');
  await page.getByRole('radio', { name: t('categories.filmmaker') }).click();
});

defineScene('profile-onboarding-invalid', async ({ page, t, open, signInUser }) => {
  await open('/', { user: await signInUser(crypto.randomUUID()) });
  await page.getByLabel(t('profile.form.name'), { exact: true }).clear();
  await page.getByLabel(t('profile.form.bio')).fill(LONG_BIO + LONG_NAME);
  await getButton(page, t('profile.onboarding.submit')).click();
  await page.getByText(t('profile.form.categoryRequired')).waitFor();
});

defineScene('profile-home', async ({ page, open }) => {
  await open('/');
  await page.getByRole('link').first().waitFor();
});

defineScene('profile-home-empty', async ({ page, t, open, createUser }) => {
  await open('/', { user: await createUser() });
  await page.getByText(t('profile.home.emptyTitle')).waitFor();
});

defineScene('profile-home-loading', async ({ page, open, createUser }) => {
  await stallRequests(page, 'GET /links');
  await open('/', { user: await createUser({ displayName: LONG_NAME, bio: LONG_BIO }) });
  await page.getByText(LONG_NAME).waitFor();
});

defineScene('profile-home-offline', async ({ page, t, open }) => {
  await open('/');
  await page.getByRole('link').first().waitFor();
  await setOffline(page, true);
  await page.getByText(t('profile.home.offline')).waitFor();
});

defineScene('profile-edit-photo', async ({ page, t, open }) => {
  await open('/edit-profile');
  await getButton(page, t('profile.photo.change')).click();
  await getButton(page, t('profile.photo.remove')).waitFor();
});

defineScene('profile-edit-discard', async ({ page, t, open }) => {
  await open('/edit-profile');
  await page.getByRole('radio', { name: t('categories.musician') }).click();
  await getButton(page, t('common.back')).click();
  await page.getByRole('alertdialog').waitFor();
});

defineScene('profile-edit-error', async ({ page, t, open }) => {
  await failRequests(page, 'PUT /me/profile');
  await open('/edit-profile');
  await getButton(page, t('common.save')).click();
  await getButton(page, t('common.retry')).waitFor();
});

defineScene('profile-view', async ({ page, open, signInUser }) => {
  await open(`/p/${(await signInUser('jonas')).shortId}`);
  await page.getByRole('link').first().waitFor();
});

defineScene('profile-view-empty', async ({ page, t, open, createUser }) => {
  await open(`/p/${(await createUser()).shortId}`);
  await page.getByText(t('errors.proposal_not_allowed')).waitFor();
});

defineScene('profile-view-own', async ({ page, t, open, user }) => {
  await open(`/p/${user.shortId}`);
  await page.getByText(t('profile.view.ownProfile')).waitFor();
});

defineScene('profile-view-loading', async ({ page, t, open, user }) => {
  await stallRequests(page, 'GET /p/*');
  await open(`/p/${user.shortId}`);
  await page.getByText(t('components.slowRequest')).waitFor();
});

defineScene('profile-view-error', async ({ page, t, open, user }) => {
  await failRequests(page, 'GET /p/*');
  await open(`/p/${user.shortId}`);
  await getButton(page, t('common.retry')).waitFor();
});

defineScene('profile-view-unavailable', async ({ page, t, open }) => {
  await open('/p/ZZZZZZZZ');
  await page.getByText(t('profile.view.unavailableTitle')).waitFor();
});

defineScene('profile-view-add-failed', async ({ page, t, open, signInUser }) => {
  await failRequests(page, 'PUT /contacts/*');
  await open(`/p/${(await signInUser('layla')).shortId}`);
  await getButton(page, t('profile.view.addContact')).click();
  await getButton(page, t('common.retry')).waitFor();
});
