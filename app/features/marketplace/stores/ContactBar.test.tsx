import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { listRequestBodies } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ContactBar } from './ContactBar';

function renderBar({ itemTitle, ...storeFields } = {}) {
  Linking.openURL.mockResolvedValue();
  const store = buildStore({ whatsapp: '+491713920012', ...storeFields });
  return renderScreen(() => <ContactBar store={store} itemTitle={itemTitle} />);
}

describe('ContactBar', () => {
  it('opens WhatsApp with a message that names the store', async () => {
    await renderBar({ name: 'Cedar & Sumac' });

    await pressControl('WhatsApp');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      expect.stringMatching(/^https:\/\/wa\.me\/491713920012\?text=.*Cedar%20%26%20Sumac/),
    );
  });

  it('names the item in the WhatsApp message', async () => {
    await renderBar({ itemTitle: 'Freekeh' });

    await pressControl('Ask on WhatsApp');

    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining('Freekeh'));
  });

  it('records a WhatsApp tap', async () => {
    await renderBar();

    await pressControl('WhatsApp');

    expect(listRequestBodies('post', '/stores/store-1/visit')).toMatchObject([{ kind: 'whatsapp' }]);
  });

  it('offers no directions to a service-area store', async () => {
    await renderBar({ serviceRadiusKm: 15 });

    expect(screen.getByRole('button', { name: 'Ask on WhatsApp' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
  });
});
