import { getRow, getRowTitles, renderLibrary } from '@test/linkLibrary';
import { fillField, pressButton, pressDialogButton } from '@test/userActions';
import { screen } from '@testing-library/react-native';

const enterName = (name) => fillField('Group name', name);
const getGroupNames = (api) => api.records.linkGroups.map(({ name }) => name);

async function createGroup(name) {
  await pressButton('New group');
  await enterName(name);
  await pressButton('Create group');
}

async function runGroupAction(name) {
  await pressButton('Options for Work');
  await pressButton(name);
}

test("a header shows the visibility and the summed taps of the group's links", async () => {
  await renderLibrary();
  expect(getRow('Social')).toHaveAccessibleName('Social, Public, 377 taps');
  expect(getRow('Work')).toHaveAccessibleName('Work, Mixed, 1 tap');
});

test('a collapsed group stays collapsed after a restart', async () => {
  const { restartApp } = await renderLibrary();
  await pressButton(/^Social,/);

  await restartApp('/links');

  expect(getRow('Social')).toBeCollapsed();
  expect(getRowTitles().slice(0, 3)).toEqual(['Social', 'Work', 'Portfolio']);
});

test('collapses all groups at once', async () => {
  await renderLibrary();
  await pressButton('Collapse');
  expect(getRowTitles()).toEqual(['Social', 'Work', 'Ungrouped']);
});

test('creates one group after another', async () => {
  const { api } = await renderLibrary();
  await createGroup(' Press ');
  await createGroup('Music');
  expect(getGroupNames(api)).toEqual(['Social', 'Work', 'Press', 'Music']);
});

test.each([
  [' ', 'Enter a name for the group.'],
  ['work', 'You already have a group with this name.'],
  ['a'.repeat(32), 'Too long. Remove 2 characters.'],
])('refuses the name %j', async (name, expectedMessage) => {
  const { api } = await renderLibrary();
  await createGroup(name);
  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(api.getRequests('createLinkGroup')).toEqual([]);
});

test('keeps the name when saving fails', async () => {
  await renderLibrary({ errors: { createLinkGroup: 'internal_error' } });
  await createGroup('Press');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Press');
});

test('renames a group', async () => {
  await renderLibrary();
  await runGroupAction('Rename group');
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Work');

  await enterName('Clients');
  await pressButton('Save');

  expect(getRowTitles().slice(3, 5)).toEqual(['Clients', 'Portfolio']);
});

test('reorders the groups', async () => {
  const { api } = await renderLibrary();
  await runGroupAction('Reorder groups');
  await pressButton('Move Work up');
  expect(getGroupNames(api)).toEqual(['Work', 'Social']);
});

test('makes all links of a group private', async () => {
  await renderLibrary();
  await runGroupAction('Make all private');
  expect(getRow('Work')).toHaveAccessibleName('Work, Private, 1 tap');
});

test('deleting a group keeps its links', async () => {
  await renderLibrary();
  await runGroupAction('Delete group');
  await pressDialogButton('Delete');
  expect(getRowTitles().slice(3)).toEqual(['Ungrouped', 'Café shop', 'Portfolio', 'Rates']);
});
