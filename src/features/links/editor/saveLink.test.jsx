import { buildLink } from '@test/fixtures/links';
import { getRowTitles, renderLibrary } from '@test/linkLibrary';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressControl } from '@test/userActions';
import { screen } from '@testing-library/react-native';

describe('a new link', () => {
  async function enterNewLink(options) {
    const app = await renderLibrary({ records: {}, ...options });
    await pressButton('Add link');
    await fillField('Username or link', '@sample.maker');
    return app;
  }

  test('appears in the library', async () => {
    await enterNewLink();
    await pressButton('Save link');
    expect(screen).toHavePathname('/links');
    expect(getRowTitles()).toEqual(['Instagram']);
  });

  test('is saved with its title, its visibility and a group created in the editor', async () => {
    const { api } = await enterNewLink();
    await fillField('Title (optional)', ' Behind the scenes ');
    await pressControl('switch', 'Public');
    await pressButton('New group');
    await fillField('Group name', 'Social');
    await pressButton('Create group');

    await pressButton('Save link');

    expect(api.records.links).toMatchObject([
      { title: 'Behind the scenes', isPublic: false, groupId: api.records.linkGroups[0].id },
    ]);
  });

  test('starts in the group from whose menu it was added', async () => {
    await renderLibrary();
    await pressButton('Options for Work');
    await pressButton('Add link');
    expect(screen.getByRole('radio', { name: 'Work' })).toBeChecked();
  });

  test('is retried with the same input and ID after a failure', async () => {
    const { api } = await enterNewLink({ errors: { createLink: 'network_error' } });
    await pressButton('Save link');
    api.clearError('createLink');

    await pressButton('Retry');

    const [firstRequest, secondRequest] = api.getRequests('createLink');
    expect(secondRequest).toEqual(firstRequest);
    expect(api.records.links).toMatchObject([{ id: firstRequest.body.id }]);
  });

  test('keeps the edits made after a save whose response was lost', async () => {
    const { api } = await enterNewLink({ errors: { createLink: 'network_error' } });
    await pressButton('Save link');
    api.records.links.push(buildLink({ id: api.getRequests('createLink')[0].body.id }));
    api.clearError('createLink');

    await pressControl('switch', 'Public');
    await pressButton('Save link');

    expect(api.records.links).toMatchObject([{ handle: 'sample.maker', isPublic: false }]);
  });

  test('that the server refuses at the limit is saved after subscribing', async () => {
    const { api } = await enterNewLink({ errors: { createLink: 'link_limit_reached' } });
    await pressButton('Save link');
    expect(screen).toHavePathname('/paywall');
    api.clearError('createLink');

    await pressButton('Subscribe');
    await pressButton('Continue');

    expect(getRowTitles()).toEqual(['Instagram']);
  });

  test('cannot be saved offline', async () => {
    const { setOffline } = await enterNewLink();
    await setOffline(true);
    expect(screen.getByRole('button', { name: 'Save link' })).toBeDisabled();
  });
});

describe('an existing link', () => {
  const renderEditor = (link) =>
    renderApp(`/links/edit?linkId=${link.id}`, { records: { links: [link] } });
  // libphonenumber-js refuses this former Mexican mobile prefix, which WhatsApp still uses.
  const whatsAppLink = buildLink({
    platform: 'whatsapp',
    handle: '5215512345678',
    url: 'https://wa.me/5215512345678',
  });

  test('shows a WhatsApp number in international form', async () => {
    await renderEditor(whatsAppLink);
    expect(screen.getByLabelText('Phone number or link')).toHaveDisplayValue('+5215512345678');
  });

  test('sends only the changed fields', async () => {
    const { api } = await renderEditor(whatsAppLink);
    await fillField('Title (optional)', 'Bookings');
    await pressButton('Save link');
    expect(api.getRequests('updateLink').map(({ body }) => body)).toEqual([{ title: 'Bookings' }]);
  });

  test('keeps its handle on another platform', async () => {
    const { api } = await renderEditor(buildLink());
    await pressControl('radio', 'TikTok');
    await pressButton('Save link');
    expect(api.records.links[0].url).toBe('https://tiktok.com/@sample.maker');
  });

  test('that was deleted is reported as unavailable', async () => {
    await renderApp(`/links/edit?linkId=${whatsAppLink.id}`);
    expect(screen.getByRole('heading', { name: 'No longer available' })).toBeOnTheScreen();
  });
});
