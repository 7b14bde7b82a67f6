import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../../test/fixtures/users';
import { fillFields } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createProblemReply, mockApi } from '../../../../test/mockApi';
import { renderStoreForm, saveStoreForm } from '../../../../test/storeForm';

async function reopenForm(storeFields, options) {
  screen.unmount();
  await renderStoreForm(storeFields, options);
  await advanceTime();
}

describe('the store form after an expired sign-in', () => {
  beforeEach(async () => {
    await renderStoreForm();
    mockApi.onPatch('/stores/store-1').reply(...createProblemReply(401, 'unauthenticated'));
    await fillFields({ 'Store name': 'Damascus Rose' });
    await saveStoreForm();
  });

  it('restores what the member typed', async () => {
    await reopenForm();

    expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Damascus Rose');
  });

  it('saves the restored change', async () => {
    await reopenForm();
    mockApi.resetHistory();

    expect(await saveStoreForm()).toMatchObject({ name: 'Damascus Rose' });
  });

  it('shows the current value of a field that the member did not change', async () => {
    await reopenForm({ description: 'Changed on another device' });

    expect(screen.getByDisplayValue('Changed on another device')).toBeOnTheScreen();
  });

  it('restores nothing for another member', async () => {
    await reopenForm({}, { user: buildUser({ id: 'user-2' }) });

    expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Jasmine House');
  });

  it('restores the draft only once', async () => {
    await reopenForm();
    await reopenForm();

    expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Jasmine House');
  });
});
