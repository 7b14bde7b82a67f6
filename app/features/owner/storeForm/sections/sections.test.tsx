import { screen } from '@testing-library/react-native';

import { fillFields, pressControl } from '../../../../../test/interactions';
import { createProblemReply, mockApi } from '../../../../../test/mockApi';
import { renderStoreForm, saveStoreForm } from '../../../../../test/storeForm';

const NO_PHONE = { phone: null, formattedPhone: null };
const SERVICE_AREA = { serviceRadiusKm: 15, address: '' };

describe('an optional section', () => {
  it('is closed while it has no values', async () => {
    await renderStoreForm(NO_PHONE);

    expect(screen.queryByLabelText('WhatsApp')).toBeNull();
  });

  it('opens for an error in one of its fields', async () => {
    const fieldErrors = [{ path: 'website', code: 'website_invalid' }];
    await renderStoreForm();
    mockApi.onPatch('/stores/store-1').reply(...createProblemReply(422, 'validation_failed', fieldErrors));
    await fillFields({ Website: 'jasmine' });
    await pressControl('Contact');

    await saveStoreForm();

    expect(screen.getByText(/Enter a web address/)).toBeOnTheScreen();
  });
});

describe('contact', () => {
  it('copies the phone number to WhatsApp', async () => {
    await renderStoreForm();

    await pressControl('Use the phone number');

    expect(await saveStoreForm()).toEqual({ whatsapp: '+49 30 23125084' });
  });
});

describe('a service area', () => {
  it('replaces the address with a radius', async () => {
    await renderStoreForm();

    await pressControl('No, I serve an area', 'radio');

    expect(await saveStoreForm()).toEqual({ serviceRadiusKm: 10, address: '' });
  });

  it('opens the contact section of a store that has no contact', async () => {
    await renderStoreForm(NO_PHONE);

    await pressControl('No, I serve an area', 'radio');

    expect(screen.getByLabelText('WhatsApp')).toBeOnTheScreen();
  });

  it('needs a new pin to become an address', async () => {
    await renderStoreForm(SERVICE_AREA);

    await pressControl('Yes, they visit', 'radio');

    expect(screen.getByRole('button', { name: 'Set the location' })).toBeOnTheScreen();
  });

  it('is unchanged after switching to an address and back', async () => {
    await renderStoreForm(SERVICE_AREA);

    await pressControl('Yes, they visit', 'radio');
    await pressControl('No, I serve an area', 'radio');

    expect(await saveStoreForm()).toEqual({});
  });
});

describe('halal status and attributes', () => {
  const IMPORTED_FACTS = { halal: 'all', halalSource: 'openstreetmap' };

  it('are saved as chosen', async () => {
    await renderStoreForm();
    await pressControl('Halal and features');

    await pressControl('Is the food halal?');
    await pressControl('Partly halal', 'radio');
    await pressControl('Delivery');

    expect(await saveStoreForm()).toEqual({ halal: 'partial', attributes: ['delivery'] });
  });

  it('are offered by category', async () => {
    await renderStoreForm({ category: 'health' });

    await pressControl('Features');

    expect(screen.getByRole('button', { name: 'Female staff' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /halal|Takeaway/ })).toEqual([]);
  });

  it('can be removed although the category does not offer them', async () => {
    await renderStoreForm({ category: 'health', attributes: ['takeaway'], attributesSource: 'owner' });

    await pressControl('Takeaway');

    expect(await saveStoreForm()).toEqual({ attributes: [] });
  });

  it('from an import are not confirmed by saving the form', async () => {
    await renderStoreForm(IMPORTED_FACTS);

    expect(await saveStoreForm()).toEqual({});
  });

  it('from an import are sent once the owner confirms them', async () => {
    await renderStoreForm(IMPORTED_FACTS);

    await pressControl('Confirm these details', 'switch');

    expect(await saveStoreForm()).toEqual({ halal: 'all', attributes: [] });
  });
});
