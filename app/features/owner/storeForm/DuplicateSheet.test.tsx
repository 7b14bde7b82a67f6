import { screen } from '@testing-library/react-native';

import { buildStore } from '../../../../test/fixtures/stores';
import { fillFields, pressControl } from '../../../../test/interactions';
import { listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderStoreForm } from '../../../../test/storeForm';

const REVIEWS_PATH = '/stores/store-1/duplicate-reviews';
const DUPLICATE_PROBLEM = { code: 'store_duplicate', duplicateStoreId: 'store-2' };

beforeEach(() => {
  mockApi.onGet('/stores/store-2').reply(200, buildStore({ id: 'store-2', name: 'Cedar House' }));
  mockApi.onPost(REVIEWS_PATH).reply(201, {});
});

async function publishDuplicate() {
  mockApi.onPost('/stores/store-1/publish').reply(409, DUPLICATE_PROBLEM);
  const view = await renderStoreForm({ status: 'draft' });
  await pressControl('Publish');
  return view;
}

describe('a store that is refused as a duplicate', () => {
  it('shows the listed store', async () => {
    await publishDuplicate();

    expect(await screen.findByText('Cedar House')).toBeOnTheScreen();
  });

  it('passes the draft to the ownership request for the listed store', async () => {
    const { onNavigate } = await publishDuplicate();

    await pressControl('This is my business');

    expect(onNavigate).toHaveBeenCalledWith('OwnershipRequest', { storeId: 'store-2', draftStoreId: 'store-1' });
  });

  it('requests a review and closes the form', async () => {
    const { onNavigate } = await publishDuplicate();

    await pressControl('It is a different one');

    expect(listRequestBodies('post', REVIEWS_PATH)).toEqual([{}]);
    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
  });

  it("sends a published store's new name for review, and saves its other edits", async () => {
    mockApi.onPatch('/stores/store-1').replyOnce(409, DUPLICATE_PROBLEM);
    await renderStoreForm();
    await fillFields({ 'Store name': 'Cedar House Express', Phone: '030 23125999' });
    await pressControl('Save changes');

    await pressControl('It is a different one');

    expect(listRequestBodies('post', REVIEWS_PATH)).toMatchObject([{ name: 'Cedar House Express' }]);
    expect(listRequestBodies('patch', '/stores/store-1').at(-1)).toEqual({
      name: 'Jasmine House',
      phone: '030 23125999',
    });
  });
});
