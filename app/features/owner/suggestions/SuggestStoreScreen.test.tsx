import { screen } from '@testing-library/react-native';

import { DEVICE_POSITION } from '../../../../test/fakes/fakeServices';
import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SuggestStoreScreen } from './SuggestStoreScreen';

async function renderFilledForm() {
  const result = await renderScreen(SuggestStoreScreen, { user: buildUser() });
  await fillFields({ 'Store name': 'Bab Touma' });
  await pressControl('Category');
  await pressControl('Groceries', 'radio');
  await pressControl('Set the location');
  await pressControl('Use my location');
  await pressControl('Confirm location');
  return result;
}

describe('SuggestStoreScreen', () => {
  it('sends the name, the category and the pin', async () => {
    mockApi.onPost('/suggestions').reply(201, { id: 'suggestion-1' });
    await renderFilledForm();

    await pressControl('Send suggestion');

    expect(listRequestBodies('post', '/suggestions')).toMatchObject([
      { name: 'Bab Touma', category: 'grocery', ...DEVICE_POSITION },
    ]);
  });

  it.each([
    ['', 3],
    ['Bab Touma', 2],
  ])('marks every missing field when the name is "%s"', async (name, expectedCount) => {
    await renderScreen(SuggestStoreScreen, { user: buildUser() });
    await fillFields({ 'Store name': name });

    await pressControl('Send suggestion');

    expect(screen.getAllByText('This field is required.')).toHaveLength(expectedCount);
  });

  it('leads to the store that is already listed', async () => {
    mockApi.onPost('/suggestions').reply(409, { code: 'store_duplicate', duplicateStoreId: 'store-2' });
    const { onNavigate } = await renderFilledForm();
    await pressControl('Send suggestion');

    await pressControl('Open the listed store');

    expect(onNavigate).toHaveBeenCalledWith('StoreDetail', { storeId: 'store-2' });
  });
});
