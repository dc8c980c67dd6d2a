import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@test/renderApp';
import { fillField, pressButton, pressControl, pressDialogButton } from '@test/userActions';

async function openEditor() {
  const app = await renderApp('/workspace?segment=hiring');
  await pressButton('New request');
  return app;
}

async function openFilledEditor() {
  const app = await openEditor();
  await pressControl('radio', /Join a project/);
  await fillField('Title', ' Stills on set ');
  await fillField('Description', 'One day in Lisbon.');
  await pressControl('radio', 'Photographer');
  return app;
}

test('Post stores the opportunity and lists it in Hiring', async () => {
  const { api } = await openFilledEditor();

  await pressButton('Post');

  expect(api.records.opportunities).toMatchObject([
    {
      kind: 'crew',
      title: 'Stills on set',
      description: 'One day in Lisbon.',
      category: 'photographer',
    },
  ]);
  expect(await screen.findByRole('button', { name: /Stills on set/ })).toBeOnTheScreen();
});

test('an empty form names each missing field', async () => {
  const { api } = await openEditor();

  await pressButton('Post');

  expect(screen.getByText('Give your request a title.')).toBeOnTheScreen();
  expect(screen.getByText('Describe the work.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the kind of creator you need.')).toBeOnTheScreen();
  expect(api.getRequests('createOpportunity')).toEqual([]);
});

test('a missing category, which cannot take focus, is reported in a toast', async () => {
  await openEditor();
  await fillField('Title', 'Stills on set');
  await fillField('Description', 'One day in Lisbon.');

  await pressButton('Post');

  expect(screen.getByRole('status', { name: /Choose the kind of creator/ })).toBeOnTheScreen();
});

test('a title over the limit is counted, kept and not sent', async () => {
  const { api } = await openFilledEditor();
  const title = '🎬'.repeat(81);

  await fillField('Title', title);
  await pressButton('Post');

  expect(screen.getByText('81 / 80')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
  expect(api.getRequests('createOpportunity')).toEqual([]);
});

test('Preview shows the draft with its poster', async () => {
  await openFilledEditor();

  await pressButton('Preview');

  expect(screen.getByRole('heading', { name: 'Stills on set' })).toBeOnTheScreen();
  expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
});

test('a failed save shows the error and keeps the input', async () => {
  const { api } = await openFilledEditor();
  api.setError('createOpportunity', 'network_error');

  await pressButton('Post');

  expect(screen.getByRole('alert', { name: /Couldn't reach Octavo/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('One day in Lisbon.');
});

test('an edited retry after a lost response leaves one opportunity with the edit', async () => {
  const { api } = await openFilledEditor();
  const resume = api.pause('createOpportunity');
  await pressButton('Post');
  await advanceTime(15_000);
  resume();

  await fillField('Title', 'Stills and video');
  await pressButton('Post');

  expect(api.records.opportunities).toMatchObject([{ title: 'Stills and video' }]);
});

test('leaving a changed form asks first', async () => {
  await openFilledEditor();

  await pressButton('Back');
  expect(screen).toHavePathname('/opportunities/edit');
  await pressDialogButton('Discard');

  expect(screen).toHavePathname('/workspace');
});

test('leaving an unchanged form does not ask', async () => {
  await openEditor();

  await pressButton('Back');

  expect(screen).toHavePathname('/workspace');
});
