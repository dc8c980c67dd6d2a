import { failRequests } from '../support/network';
import { defineScene } from './defineScene';

async function openSafetyMenu({ page, t, open }) {
  await open('/p/R4TB8WZN');
  await page.getByRole('button', { name: t('profile.view.moreActions') }).click();
}

async function openReportSheet(scene) {
  await openSafetyMenu(scene);
  await scene.page.getByText(scene.t('moderation.report.actionHint')).click();
  await scene.page.getByRole('textbox').waitFor();
}

defineScene('moderation-menu', openSafetyMenu);

defineScene('moderation-block', async (scene) => {
  await openSafetyMenu(scene);
  await scene.page.getByText(scene.t('moderation.block.actionHint')).click();
  await scene.page.getByRole('alertdialog').waitFor();
});

defineScene('moderation-report', openReportSheet);

defineScene('moderation-report-error', async (scene) => {
  const { page, t } = scene;
  await failRequests(page, 'POST /reports');
  await openReportSheet(scene);
  await page.getByText(t('moderation.report.reasons.impersonation')).click();
  await page.getByRole('textbox').fill('This profile uses my showreel.');
  await page.getByRole('button', { name: t('moderation.report.submit') }).click();
  await page.getByText(t('errors.internal_error')).waitFor();
});

defineScene('moderation-blocked', async ({ page, t, open }) => {
  await open('/settings/blocked');
  await page.getByText(t('moderation.unblock.action')).first().waitFor();
});

defineScene('moderation-blocked-empty', async ({ page, t, open, createUser }) => {
  await open('/settings/blocked', { user: await createUser() });
  await page.getByText(t('moderation.list.emptyTitle')).waitFor();
});
