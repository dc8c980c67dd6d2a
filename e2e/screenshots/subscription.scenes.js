import { failRequests, setOffline } from '../support/network';
import { defineScene } from './defineScene';

async function openPaywall(
  { page, t, open, createUser },
  { reason = 'links', offerResponse = 'succeed' } = {},
) {
  await page.evaluate(
    (response) => localStorage.setItem('dev.billing.offerResponse', response),
    offerResponse,
  );
  await open(`/paywall?reason=${reason}`, { user: await createUser() });
  await page.getByRole('heading', { name: t('subscription.title') }).waitFor();
}

/** @param {'Succeed' | 'Cancel' | 'Fail'} outcome A row of the fake store's dialog. */
async function purchaseSubscription(scene, outcome, expectedKey) {
  const { page, t } = scene;
  await openPaywall(scene, { reason: 'places' });
  await page.getByRole('button', { name: t('subscription.subscribe') }).click();
  await page.getByRole('button', { name: outcome }).click();
  await page.getByText(t(expectedKey)).waitFor();
}

defineScene('paywall-offer', (scene) => openPaywall(scene));

defineScene('paywall-loading', (scene) =>
  openPaywall(scene, { reason: 'insights', offerResponse: 'stall' }),
);

defineScene('paywall-unavailable', (scene) => openPaywall(scene, { offerResponse: 'unavailable' }));

defineScene('paywall-offer-error', (scene) => openPaywall(scene, { offerResponse: 'fail' }));

defineScene('paywall-offline', async (scene) => {
  await openPaywall(scene);
  await setOffline(scene.page, true);
});

defineScene('paywall-cancelled', (scene) =>
  purchaseSubscription(scene, 'Cancel', 'subscription.outcomes.cancelled'),
);

defineScene('paywall-failed', (scene) =>
  purchaseSubscription(scene, 'Fail', 'subscription.outcomes.purchaseFailed'),
);

defineScene('paywall-receipt-unsent', async (scene) => {
  await failRequests(scene.page, 'POST /subscription/receipts');
  await purchaseSubscription(scene, 'Succeed', 'subscription.outcomes.receiptUnsent');
});

defineScene('paywall-success', (scene) =>
  purchaseSubscription(scene, 'Succeed', 'subscription.activeTitle'),
);

defineScene('paywall-nothing-to-restore', async (scene) => {
  const { page, t } = scene;
  await openPaywall(scene);
  await page.getByRole('button', { name: t('subscription.restore') }).click();
  await page.getByText(t('subscription.outcomes.nothingToRestore')).waitFor();
});
