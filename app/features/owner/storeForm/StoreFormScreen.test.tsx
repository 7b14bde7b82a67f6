import { screen } from '@testing-library/react-native';

import { buildPickedImages } from '../../../../test/fixtures/photos';
import { buildStore, OWNER_ACTIONS } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPendingReply, createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { getCurrentRouteName, navigateTo, renderApp } from '../../../../test/renderApp';
import { renderScreen } from '../../../../test/renderScreen';
import { renderStoreForm, saveStoreForm } from '../../../../test/storeForm';
import { StoreFormScreen } from './StoreFormScreen';

const PUBLISH_PATH = '/stores/store-1/publish';
const MISSING_PHOTO_REPLY = createProblemReply(422, 'store_incomplete', [{ path: 'photos', code: 'required' }]);

async function startNewStore(options) {
  const draft = buildStore({ status: 'draft', allowedActions: OWNER_ACTIONS });
  mockApi.onPost('/stores').reply(201, draft);
  mockApi.onPatch('/stores/store-1').reply(200, draft);
  await renderApp({ user: buildUser(), ...options });
  await navigateTo('StoreForm');
  await fillFields({ 'Store name': 'Jasmine Bakery' });
}

describe('a new store', () => {
  it('is saved as a draft with only a name and no pin', async () => {
    await startNewStore();

    await pressControl('Save draft');

    expect(listRequestBodies('post', '/stores')).toMatchObject([{ name: 'Jasmine Bakery', lat: null, lng: null }]);
    expect(listRequestBodies('post', PUBLISH_PATH)).toHaveLength(0);
  });

  it('closes its form once it is published', async () => {
    mockApi.onPost(PUBLISH_PATH).reply(200, buildStore());
    await startNewStore();

    await pressControl('Publish');

    expect(getCurrentRouteName()).toBe('Home');
  });

  it.each([
    ['photos', 'Add at least one photo.'],
    ['category', 'This field is required.'],
    ['lat', 'This field is required.'],
  ])('shows an error beside the field for a missing %s', async (path, expectedMessage) => {
    mockApi.onPost(PUBLISH_PATH).reply(...createProblemReply(422, 'store_incomplete', [{ path, code: 'required' }]));
    await startNewStore();

    await pressControl('Publish');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('marks its missing photo together with its missing name', async () => {
    await startNewStore();
    await fillFields({ 'Store name': '' });

    await pressControl('Publish');

    expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
  });

  it('is saved as a draft after a publish that lacked the name', async () => {
    await startNewStore();
    await fillFields({ 'Store name': '' });
    await pressControl('Publish');
    await fillFields({ 'Store name': 'Jasmine Bakery' });

    await pressControl('Save draft');

    expect(listRequestBodies('post', '/stores')).toHaveLength(1);
  });

  it('is created once when a refused publish is retried', async () => {
    mockApi.onPost(PUBLISH_PATH).replyOnce(...MISSING_PHOTO_REPLY);
    mockApi.onPost(PUBLISH_PATH).replyOnce(200, buildStore());
    mockApi.onPost('/media').reply(201, { url: 'a.jpg' });
    await startNewStore({ services: { imagePicker: { pickImages: async () => buildPickedImages() } } });
    await pressControl('Publish');

    await pressControl('Add photo');
    await advanceTime();
    await pressControl('Publish');

    expect(listRequestBodies('post', '/stores')).toHaveLength(1);
    expect(listRequestBodies('patch', '/stores/store-1')).toMatchObject([{ photos: ['a.jpg'] }]);
  });

  it('is published with a photo whose first upload failed', async () => {
    mockApi.onPost(PUBLISH_PATH).reply(200, buildStore());
    mockApi.onPost('/media').networkErrorOnce();
    mockApi.onPost('/media').replyOnce(201, { url: 'a.jpg' });
    await startNewStore({ services: { imagePicker: { pickImages: async () => buildPickedImages() } } });
    await pressControl('Add photo');
    await advanceTime();

    await pressControl('Publish');
    await advanceTime();

    expect(listRequestBodies('post', '/stores')).toMatchObject([{ photos: ['a.jpg'] }]);
    expect(listRequestBodies('post', PUBLISH_PATH)).toHaveLength(1);
  });

  it('can still be saved as a draft after a refused publish', async () => {
    const fieldErrors = ['photos', 'category', 'lat', 'lng'].map(path => ({ path, code: 'required' }));
    mockApi.onPost(PUBLISH_PATH).reply(...createProblemReply(422, 'store_incomplete', fieldErrors));
    await startNewStore();
    await pressControl('Publish');

    await pressControl('Save draft');

    expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  });

  it('stays in its form below the verify screen when the e-mail address is unverified', async () => {
    mockApi.onPost(PUBLISH_PATH).reply(...createProblemReply(403, 'email_unverified'));
    await startNewStore({ user: buildUser({ emailVerified: false }) });

    await pressControl('Publish');

    expect(getCurrentRouteName()).toBe('VerifyEmail');
    expect(screen.getByDisplayValue('Jasmine Bakery', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('asks before unsaved changes are discarded', async () => {
    await startNewStore();

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes without asking after a refused publish has saved the draft', async () => {
    mockApi.onPost(PUBLISH_PATH).reply(...MISSING_PHOTO_REPLY);
    await startNewStore();
    await pressControl('Publish');

    await pressControl('Back');

    expect(getCurrentRouteName()).toBe('Home');
  });
});

describe('an existing store', () => {
  it('sends only the edited field', async () => {
    await renderStoreForm();

    await fillFields({ 'Store name': 'Cedar House' });

    expect(await saveStoreForm()).toEqual({ name: 'Cedar House' });
  });

  it('sends a field whose edit was reverted after a lost response', async () => {
    await renderStoreForm();
    mockApi.onPatch('/stores/store-1').networkError();
    await fillFields({ 'Store name': 'Cedar House' });
    await saveStoreForm();

    await fillFields({ 'Store name': 'Jasmine House' });

    expect(await saveStoreForm()).toEqual({ name: 'Jasmine House' });
  });

  it('reopens with the saved values instead of the cached ones', async () => {
    mockApi.onGet('/stores/store-1').replyOnce(200, buildStore({ name: 'Old name' }));
    // The refetch after the save is still pending when the form closes.
    mockApi.onGet('/stores/store-1').replyOnce(createPendingReply);
    mockApi.onPatch('/stores/store-1').reply(200, buildStore({ name: 'New name' }));
    await renderApp({ user: buildUser() });
    await navigateTo('StoreForm', { storeId: 'store-1' });
    await saveStoreForm();
    mockApi.onGet('/stores/store-1').reply(200, buildStore({ name: 'New name' }));

    await navigateTo('StoreForm', { storeId: 'store-1' });

    expect(screen.getByDisplayValue('New name')).toBeOnTheScreen();
  });

  it('shows a pasted phone number in Western digits', async () => {
    await renderStoreForm();

    await fillFields({ Phone: '\u202A٠٣٠ ١٢٣٤٥٦٧\u202C' });

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('030 1234567');
  });

  it("shows the server's phone error beside the field", async () => {
    await renderStoreForm();
    mockApi
      .onPatch('/stores/store-1')
      .reply(...createProblemReply(422, 'validation_failed', [{ path: 'phone', code: 'phone_invalid' }]));

    await saveStoreForm();

    expect(screen.getByText('This is not a valid phone number.')).toBeOnTheScreen();
  });

  it('does not say what is enough to publish once it is published', async () => {
    await renderStoreForm({ status: 'published' });

    expect(screen.queryByText(/enough to publish/)).toBeNull();
  });

  it('cannot be published while it is hidden', async () => {
    await renderStoreForm({ status: 'hidden', hiddenReason: 'Misleading photos' });

    expect(screen.getByText(/Misleading photos/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
  });

  it('shows a skeleton while it loads', async () => {
    mockApi.onGet('/stores/store-1').reply(createPendingReply);

    await renderScreen(StoreFormScreen, { params: { storeId: 'store-1' } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on a retry after an error', async () => {
    mockApi.onGet('/stores/store-1').networkErrorOnce();
    await renderStoreForm();

    await pressControl('Try again');

    expect(screen.getByDisplayValue('Jasmine House')).toBeOnTheScreen();
  });
});
