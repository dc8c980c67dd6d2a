import { screen, waitFor } from '@testing-library/react-native';

import { buildLink } from '@test/fixtures/links';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

test('shares the export as one JSON file', async () => {
  const link = buildLink();
  const { services } = await renderApp('/settings', { records: { links: [link] } });

  await pressButton(/^Download your data/);

  await waitFor(() =>
    expect(services.fileExporter.shareJson).toHaveBeenCalledWith(
      expect.objectContaining({ links: [link] }),
      { fileName: 'octavo-K7M2QX9D.json' },
    ),
  );
});

test('offers Retry when the download fails', async () => {
  await renderApp('/settings', { errors: { exportAccount: 'network_error' } });

  await pressButton(/^Download your data/);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
