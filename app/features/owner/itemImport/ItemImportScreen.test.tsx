import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ItemImportScreen } from './ItemImportScreen';

const UPLOAD_URL = '/stores/store-1/item-imports';
const IMPORT_URL = '/item-imports/import-1';
const PROBLEM_ROW = {
  id: '3',
  rowNumber: 3,
  outcome: 'invalid',
  isSelected: false,
  fields: { values: { title: 'Sumac', price: 'ask' }, price: null, previousPrice: null },
  problems: [{ path: 'price', code: 'amount_invalid' }],
};

function buildImport(overrides) {
  return {
    id: 'import-1',
    status: 'ready',
    counts: { new: 2, changed: 0, unchanged: 0, duplicate: 0, review: 0, invalid: 1, skipped: 0 },
    selectedCount: 2,
    processedCount: 3,
    totalCount: 3,
    missingCount: 0,
    fileName: 'prices.csv',
    format: 'csv',
    encoding: 'UTF-8',
    sheetName: null,
    currency: 'EUR',
    columns: [
      { title: 'Name', sampleValue: 'Rice' },
      { title: 'Cost', sampleValue: '' },
      { title: 'Shop', sampleValue: '5' },
      { title: 'Online', sampleValue: '6' },
    ],
    mapping: { title: 0, price: 2 },
    priceCandidates: [2, 3],
    costColumns: [1],
    rows: createPage([]),
    ...overrides,
  };
}

function renderImport(services) {
  return renderScreen(ItemImportScreen, { params: { storeId: 'store-1' }, user: buildUser(), services });
}

async function chooseFile(overrides, uploadReply = [201, buildImport(overrides)]) {
  mockApi.onGet('/stores/store-1/items').reply(200, createPage([buildItem()]));
  mockApi.onPost(UPLOAD_URL).reply(...uploadReply);
  mockApi.onGet(IMPORT_URL).reply(200, buildImport(overrides));
  mockApi.onGet(`${IMPORT_URL}/rows`).reply(200, createPage([PROBLEM_ROW]));
  const pickSpreadsheet = async () => ({ uri: 'file:///prices.csv', name: 'prices.csv', type: 'text/csv' });
  await renderImport({ filePicker: { pickSpreadsheet } });
  await pressControl('Choose a file');
  await advanceTime();
}

describe('ItemImportScreen', () => {
  it('uploads nothing when the picker is cancelled', async () => {
    await renderImport();

    await pressControl('Choose a file');

    expect(mockApi.history.post).toEqual([]);
  });

  it('says why a file is refused', async () => {
    await chooseFile({}, createProblemReply(422, 'file_unreadable'));

    expect(screen.getByText(/This file cannot be read/)).toBeOnTheScreen();
  });

  it('sends the answer to which column is the price', async () => {
    await chooseFile({ mapping: { title: 0 } });

    await pressControl(/Online/, 'radio');

    expect(listRequestBodies('patch', IMPORT_URL)).toEqual([{ mapping: { title: 0, price: 3 } }]);
  });

  it('does not offer the cost column', async () => {
    await chooseFile();

    await pressControl('Price: Shop');

    expect(screen.getAllByRole('radio', { name: /Online|Cost/ })).toHaveLength(1);
  });

  it('replaces the preview with a new upload for another encoding', async () => {
    await chooseFile();
    mockApi.onPost(UPLOAD_URL).reply(201, buildImport({ id: 'import-2' }));

    await pressControl('Encoding: Unicode');
    await pressControl(/windows-1256/, 'radio');

    expect(mockApi.history.post).toHaveLength(2);
    expect(mockApi.history.delete).toMatchObject([{ url: IMPORT_URL }]);
  });

  it('sends the corrected value of a problem row', async () => {
    await chooseFile();

    await pressControl('Fix');
    await fillFields({ Price: '2,50' });
    await pressControl('Save row');

    expect(listRequestBodies('post', `${IMPORT_URL}/corrections`)).toEqual([{ rowNumber: 3, price: '2,50' }]);
  });

  it('says once why a correction failed', async () => {
    await chooseFile();
    mockApi.onPost(`${IMPORT_URL}/corrections`).networkError();

    await pressControl('Fix');
    await fillFields({ Price: '2,50' });
    await pressControl('Save row');

    expect(screen.getAllByText(/connect/i)).toHaveLength(1);
  });

  it('confirms with the choice to mark missing items unavailable', async () => {
    await chooseFile({ missingCount: 4 });

    await pressControl('Mark as unavailable', 'switch');
    await pressControl('Import 2 items');

    expect(listRequestBodies('post', `${IMPORT_URL}/confirm`)).toEqual([{ markMissingUnavailable: true }]);
  });

  it('follows a running import to its end', async () => {
    await chooseFile({ status: 'importing' });
    mockApi.onGet(IMPORT_URL).reply(200, buildImport({ status: 'completed' }));

    await advanceTime(1000);

    expect(screen.getByText('Your items are imported')).toBeOnTheScreen();
  });

  it('asks for the file again after the import has failed', async () => {
    await chooseFile({ status: 'failed' });

    expect(screen.getByText('The import stopped')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  it('shares the export as a file', async () => {
    const shareFile = jest.fn();
    mockApi.onGet('/stores/store-1/item-export').reply(200, Uint8Array.of(80, 75).buffer);
    await renderImport({ sharing: { shareFile } });

    await pressControl('Export my items to Excel');

    expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ bytes: Uint8Array.of(80, 75) }));
  });
});
