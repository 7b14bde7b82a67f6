import { fireEvent, screen } from '@testing-library/react-native';

import { buildStore } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SuggestEditScreen } from './SuggestEditScreen';

const SUGGESTIONS_PATH = '/stores/store-1/suggestions';

function renderEditForm(storeFields) {
  mockApi.onGet('/stores/store-1').reply(200, buildStore(storeFields));
  mockApi.onPost(SUGGESTIONS_PATH).reply(201, { id: 'suggestion-1' });
  return renderScreen(SuggestEditScreen, { user: buildUser(), params: { storeId: 'store-1' } });
}

async function changePhone(phone) {
  await pressControl('Phone number');
  await fillFields({ Phone: phone });
}

async function sendSuggestion() {
  await pressControl('Send suggestion');
  return listRequestBodies('post', SUGGESTIONS_PATH);
}

describe('SuggestEditScreen', () => {
  it('sends only the changed field', async () => {
    await renderEditForm();

    await changePhone('030 23125290');

    expect(await sendSuggestion()).toEqual([{ kind: 'phone', phone: '030 23125290' }]);
  });

  it('sends a moved pin with the address', async () => {
    await renderEditForm({ address: 'Sonnenallee 84' });
    await pressControl('Address and location');
    await pressControl('Change the location');

    fireEvent.press(screen.getByTestId('map'), { lat: 52.48, lng: 13.44 });
    await pressControl('Confirm location');

    expect(await sendSuggestion()).toEqual([{ kind: 'position', address: 'Sonnenallee 84', lat: 52.48, lng: 13.44 }]);
  });

  it('sends each change as its own suggestion', async () => {
    await renderEditForm();

    await changePhone('030 23125290');
    await pressControl('Opening hours');
    await pressControl('Apply to all days');

    expect(await sendSuggestion()).toMatchObject([{ kind: 'phone' }, { kind: 'hours', hours: { mon: '08:00-23:00' } }]);
  });

  it('sends a closure', async () => {
    await renderEditForm();

    await pressControl('Closed for good', 'radio');

    expect(await sendSuggestion()).toEqual([{ kind: 'closed' }]);
  });

  it('says that an unchanged form has nothing to send', async () => {
    await renderEditForm();

    await sendSuggestion();

    expect(screen.getByText(/^Nothing differs/)).toBeOnTheScreen();
  });

  it("shows the server's error beside the phone number", async () => {
    await renderEditForm();
    mockApi
      .onPost(SUGGESTIONS_PATH)
      .reply(...createProblemReply(422, 'validation_failed', [{ path: 'phone', code: 'phone_invalid' }]));
    await changePhone('12');

    await sendSuggestion();

    expect(screen.getByText('This is not a valid phone number.')).toBeOnTheScreen();
  });

  it('offers no position for a service-area store', async () => {
    await renderEditForm({ serviceRadiusKm: 10 });

    expect(screen.queryByText('Address and location')).toBeNull();
  });
});
