import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createPendingReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ExportDataRow } from './ExportDataRow';

async function startExport() {
  const { services } = await renderScreen(ExportDataRow, { user: buildUser() });
  await pressControl('Export my data');
  return services.sharing;
}

describe('ExportDataRow', () => {
  it('shares the export as a JSON file', async () => {
    const accountExport = { profile: { displayName: 'ريم' }, records: { stores: [] } };
    mockApi.onGet('/me/export').reply(200, accountExport);

    const sharing = await startExport();

    const [file] = sharing.shareTextFile.mock.lastCall;
    expect(file.fileName).toMatch(/^qareeb-data-\d{4}-\d\d-\d\d\.json$/);
    expect(JSON.parse(file.text)).toEqual(accountExport);
  });

  it('cannot be pressed again while the export loads', async () => {
    mockApi.onGet('/me/export').reply(createPendingReply);

    await startExport();

    expect(screen.queryByRole('button', { name: /Export my data/ })).toBeNull();
  });

  it('shows why the export failed', async () => {
    mockApi.onGet('/me/export').networkError();

    await startExport();

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });
});
