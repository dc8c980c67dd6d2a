import { failRequests } from '../support/network';
import { defineScene } from './defineScene';

const PASTED_LINES = [
  'TikTok: @sample.maker',
  'Prints - example.org/shop',
  'instagram.com/sample.maker',
];

/** Defines a scene that starts in the sheet that the library's button `buttonKey` opens. */
function defineSheetScene(name, buttonKey, prepareScene) {
  defineScene(`links-${name}`, async ({ page, open, t }) => {
    await open('/links');
    await page.getByRole('button', { name: t(buttonKey), exact: true }).click();
    const input = page.getByRole('textbox').first();
    await input.waitFor();
    await prepareScene({ input, page, t });
  });
}

const defineEditorScene = (name, prepareScene) =>
  defineSheetScene(`editor-${name}`, 'links.library.add', prepareScene);
const definePasteScene = (name, lines) =>
  defineSheetScene(`paste-${name}`, 'links.paste.title', ({ input }) =>
    input.fill(lines.join('\n')),
  );

defineEditorScene('empty', ({ page }) => page.getByRole('radio', { name: 'TikTok' }).click());

defineEditorScene('filled', async ({ input, page }) => {
  await page.getByRole('radio', { name: 'Social' }).click();
  await input.fill('@sample.films');
});

defineEditorScene('duplicate', ({ input }) => input.fill('youtube.com/@sample.maker'));

defineEditorScene('invalid', async ({ input, page }) => {
  await input.fill('https://example.org/shop');
  await page.getByRole('alert').waitFor();
});

defineEditorScene('platforms', ({ page, t }) =>
  page.getByRole('button', { name: t('links.picker.title') }).click(),
);

defineEditorScene('save-failed', async ({ input, page, t }) => {
  await failRequests(page, 'POST /links');
  await input.fill('soundcloud.com/samplemaker');
  await page.getByRole('button', { name: t('links.editor.save') }).click();
  await page.getByRole('alert').waitFor();
});

defineScene('links-editor-existing', async ({ open, page, user }) => {
  const { links } = await user.api.GET('/links');
  await open(`/links/edit?linkId=${links.find(({ platform }) => platform === 'whatsapp').id}`);
  await page.getByRole('switch').waitFor();
});

definePasteScene('empty', []);
definePasteScene('review', [...PASTED_LINES, 'WhatsApp: 0171 2345678']);
definePasteScene('limit', [...PASTED_LINES, 'ko-fi.com/sample, sample.substack.com']);
