import { randomUUID } from 'node:crypto';

import { failRequests, setOffline, stubResponse } from '../support/network';
import { defineScene } from './defineScene';
import { findListItem } from './findListItem';

const CREW_PATH = '/workspace?segment=crew';
const HIRING_PATH = '/workspace?segment=hiring';

async function openHiring({ page, open, user }) {
  const { title } = await findListItem(user, '/me/opportunities');
  await open(HIRING_PATH, { user });
  await page.getByText(title).waitFor();
}

async function openOpportunity({ page, open }, { id, title }) {
  await open(`/opportunities/${id}`);
  await page.getByRole('heading', { name: title }).waitFor();
}

async function openApplySheet(scene) {
  const { page, t, user } = scene;
  await openOpportunity(scene, await findOpenOpportunity(user));
  await page.getByRole('button', { name: t('applications.apply.title') }).click();
  await page.getByRole('switch').waitFor();
}

function findOpenOpportunity(user) {
  return findListItem(user, '/opportunities', undefined, { query: { q: 'coastal hiking' } });
}

async function openAppliedOpportunity(scene, status) {
  const isMatch = (application) => application.status === status;
  const { opportunity } = await findListItem(scene.user, '/me/applications', isMatch);
  await openOpportunity(scene, opportunity);
}

async function openEditor({ page, t, open, user }) {
  const { id } = await findListItem(user, '/me/opportunities');
  await open(`/opportunities/edit?opportunityId=${id}`);
  await page.getByLabel(t('opportunities.editor.titleLabel')).waitFor();
}

defineScene('hiring', openHiring);

defineScene('hiring-offline', async (scene) => {
  await openHiring(scene);
  await setOffline(scene.page, true);
});

defineScene('hiring-empty', async ({ page, t, open, createUser }) => {
  await open(HIRING_PATH, { user: await createUser() });
  await page.getByText(t('opportunities.hiring.emptyTitle')).waitFor();
});

defineScene('hiring-error', async ({ page, t, open }) => {
  await failRequests(page, 'GET /me/opportunities');
  await open(HIRING_PATH);
  await page.getByText(t('errors.internal_error')).waitFor();
});

defineScene('crew', async ({ page, open, user }) => {
  const { title } = await findListItem(user, '/opportunities');
  await open(CREW_PATH);
  await page.getByText(title).first().waitFor();
});

defineScene('crew-empty', async ({ page, t, open }) => {
  await stubResponse(page, 'GET /opportunities', { items: [], nextCursor: null });
  await open(CREW_PATH);
  await page.getByText(t('opportunities.crew.emptyTitle')).waitFor();
});

defineScene('crew-categories', async ({ page, t, open }) => {
  await open(CREW_PATH);
  await page.getByRole('button', { name: t('opportunities.category'), exact: true }).click();
  await page.getByText(t('opportunities.crew.allCategories')).waitFor();
});

defineScene('crew-no-matches', async ({ page, t, open }) => {
  await open(CREW_PATH);
  await page.getByRole('checkbox', { name: t('opportunities.kinds.crew.label') }).click();
  await page.getByRole('searchbox').fill('underwater');
  await page.getByText(t('opportunities.crew.noMatchesTitle')).waitFor();
});

defineScene('opportunity', async (scene) => {
  await openOpportunity(scene, await findOpenOpportunity(scene.user));
});

defineScene('opportunity-own', async (scene) => {
  await openOpportunity(scene, await findListItem(scene.user, '/me/opportunities'));
});

defineScene('opportunity-shortlisted', (scene) => openAppliedOpportunity(scene, 'shortlisted'));

defineScene('opportunity-closed', (scene) => openAppliedOpportunity(scene, 'declined'));

defineScene('opportunity-unavailable', async ({ page, t, open }) => {
  await open(`/opportunities/${randomUUID()}`);
  await page.getByText(t('opportunities.unavailable')).waitFor();
});

defineScene('opportunity-apply', openApplySheet);

defineScene('opportunity-apply-refused', async (scene) => {
  const { page, t } = scene;
  await failRequests(page, 'POST /opportunities/*/applications', 'opportunity_closed');
  await openApplySheet(scene);
  await page.getByRole('textbox').fill('I directed a film on the Rota Vicentina last autumn.');
  await page.getByRole('button', { name: t('applications.apply.send') }).click();
  await page.getByRole('alert').waitFor();
});

defineScene('opportunity-editor', openEditor);

defineScene('opportunity-editor-preview', async (scene) => {
  const { page, t } = scene;
  await openEditor(scene);
  await page.getByRole('button', { name: t('opportunities.editor.preview') }).click();
  await page.getByText(t('opportunities.editor.previewHint')).waitFor();
});

defineScene('opportunity-editor-invalid', async ({ page, t, open }) => {
  await open('/opportunities/edit');
  await page.getByRole('button', { name: t('opportunities.editor.post'), exact: true }).click();
  await page.getByText(t('opportunities.editor.titleRequired')).waitFor();
});
