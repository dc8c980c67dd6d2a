import { failRequests, setOffline, stallRequests } from '../support/network';
import { defineScene } from './defineScene';
import { findListItem } from './findListItem';

const RECIPIENT_PATH = '/p/R4TB8WZN';

async function openProposal({ page, open, user }, direction, status) {
  const proposal = await findListItem(user, '/proposals', (item) => item.status === status, {
    query: { direction },
  });
  await open(`/proposals/${proposal.id}`, { user });
  await page.getByRole('heading', { name: proposal.title }).waitFor();
}

async function openComposer({ page, t, open }) {
  await open(RECIPIENT_PATH);
  await page.getByRole('button', { name: t('profile.view.sendProposal') }).click();
  const composer = page.getByRole('dialog', { name: t('proposals.composer.title') });
  await composer.waitFor();
  return composer;
}

defineScene('proposals-inbox', async ({ page, t, open }) => {
  await open('/workspace');
  await page.getByText(t('proposals.statuses.pending')).first().waitFor();
});

defineScene('proposals-sent', async ({ page, t, open }) => {
  await open('/workspace');
  await page.getByRole('radio', { name: t('proposals.directions.sent') }).click();
  await page.getByText(t('proposals.statuses.pending')).first().waitFor();
});

defineScene('proposals-inbox-empty', async ({ page, t, open, createUser }) => {
  await open('/workspace', { user: await createUser() });
  await page.getByText(t('proposals.emptyInbox.title')).waitFor();
});

defineScene('proposals-sent-empty', async ({ page, t, open, createUser }) => {
  await open('/workspace', { user: await createUser() });
  await page.getByRole('radio', { name: t('proposals.directions.sent') }).click();
  await page.getByText(t('proposals.emptySent.title')).waitFor();
});

defineScene('proposals-loading', async ({ page, open }) => {
  await stallRequests(page, 'GET /proposals');
  await open('/workspace');
  await page.getByRole('radio').first().waitFor();
});

defineScene('proposals-long', async ({ page, t, open, signInUser }) => {
  await open('/workspace', { user: await signInUser('maximiliane') });
  await page.getByText(t('proposals.statuses.pending')).first().waitFor();
});

defineScene('proposal-received', (scene) => openProposal(scene, 'received', 'pending'));

defineScene('proposal-accepted', (scene) => openProposal(scene, 'received', 'accepted'));

defineScene('proposal-sent-offline', async (scene) => {
  await openProposal(scene, 'sent', 'pending');
  await setOffline(scene.page, true);
});

defineScene('proposal-decline', async (scene) => {
  const { page, t } = scene;
  await openProposal(scene, 'received', 'pending');
  await page.getByRole('button', { name: t('proposals.actions.declined') }).click();
  await page.getByRole('alertdialog').waitFor();
});

defineScene('proposal-composer', openComposer);

defineScene('proposal-composer-refused', async (scene) => {
  const { page, t } = scene;
  await failRequests(page, 'POST /proposals', 'proposal_not_allowed');
  const composer = await openComposer(scene);
  await composer.getByLabel(t('proposals.composer.titleLabel')).fill('A trailer for the series');
  await composer.getByLabel(t('proposals.composer.bodyLabel')).fill('Ninety seconds, due in May.');
  await composer.getByRole('button', { name: t('proposals.composer.send') }).click();
  await composer.getByRole('alert').waitFor();
});
