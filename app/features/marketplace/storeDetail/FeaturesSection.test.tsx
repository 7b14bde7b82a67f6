import { screen } from '@testing-library/react-native';

import { buildStore } from '../../../../test/fixtures/stores';
import { renderScreen } from '../../../../test/renderScreen';
import { FeaturesSection } from './FeaturesSection';

function renderSection(storeFields) {
  return renderScreen(() => <FeaturesSection store={buildStore(storeFields)} />);
}

describe('FeaturesSection', () => {
  it.each([
    ['owner', true],
    ['operator', false],
    ['openstreetmap', false],
  ])('for a halal status from %s, has a check mark: %s', async (halalSource, expectsCheckMark) => {
    await renderSection({ halal: 'all', halalSource });

    expect(screen.UNSAFE_queryAllByProps({ name: 'check' }).length > 0).toBe(expectsCheckMark);
  });

  it('lists each fact under its own source', async () => {
    await renderSection({
      halal: 'partial',
      halalSource: 'openstreetmap',
      attributes: ['delivery'],
      attributesSource: 'owner',
    });

    expect(screen.root).toHaveTextContent(/From OpenStreetMap.*Partly halal.*Stated by the owner.*Delivery/);
  });

  it('says nothing about an unknown halal status', async () => {
    await renderSection({ attributes: ['delivery'], attributesSource: 'owner' });

    expect(screen.queryByText(/halal/i)).toBeNull();
  });
});
