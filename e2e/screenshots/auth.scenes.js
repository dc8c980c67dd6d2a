import { failRequests, setOffline, stallRequests, stubResponse } from '../support/network';
import { defineScene } from './defineScene';

function getGoogleButton({ page, t }) {
  return page.getByRole('button', { name: t('auth.continueWithGoogle') });
}

async function openSignIn(scene) {
  await scene.open('/', { user: null });
  await getGoogleButton(scene).waitFor();
}

async function submitSignIn(scene) {
  await openSignIn(scene);
  await getGoogleButton(scene).click();
  await scene.page.getByRole('button', { name: 'Maya Okafor' }).click();
  await scene.page.getByText('Choose an account').waitFor({ state: 'hidden' });
}

defineScene('sign-in', openSignIn);

defineScene('sign-in-chooser', async (scene) => {
  await openSignIn(scene);
  await getGoogleButton(scene).click();
  await scene.page.getByText('Choose an account').waitFor();
});

defineScene('sign-in-pending', async (scene) => {
  await stallRequests(scene.page, 'POST /auth/google');
  await submitSignIn(scene);
});

defineScene('sign-in-failed', async (scene) => {
  await failRequests(scene.page, 'POST /auth/google', 'service_unavailable');
  await submitSignIn(scene);
  await scene.page.getByText(scene.t('auth.failedTitle')).waitFor();
});

defineScene('sign-in-offline', async (scene) => {
  await openSignIn(scene);
  await setOffline(scene.page, true);
  await scene.page.getByText(scene.t('auth.offlineTitle')).waitFor();
});

defineScene('sign-in-revoked', async ({ page, t, open }) => {
  await failRequests(page, 'GET /me', 'unauthorized');
  await open('/');
  await page.getByText(t('errors.unauthorized')).waitFor();
});

defineScene('shell-loading', async ({ page, open }) => {
  await stallRequests(page, 'GET /me');
  await open('/');
  await page.getByRole('progressbar').waitFor();
});

defineScene('shell-error', async ({ page, t, open }) => {
  await failRequests(page, 'GET /me', 'service_unavailable');
  await open('/');
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
});

defineScene('shell-not-found', async ({ page, t, open }) => {
  await open('/unknown');
  await page.getByText(t('shell.notFound.title')).waitFor();
});

defineScene(
  'shell-crash',
  async ({ page, t, open }) => {
    await stubResponse(page, 'GET /links', {});
    await open('/');
    await page.getByText(t('shell.crash.title')).waitFor();
    // Hides the error overlay of the development build.
    await page.addStyleTag({ content: 'body > :not(#root) { display: none !important; }' });
  },
  { expectedLogPattern: /Cannot read properties of undefined|is not iterable/ },
);
