import { act, screen } from '@testing-library/react-native';

import { buildNearbyStore } from '../fixtures/stores';
import { pressControl } from '../interactions';
import { advanceTime } from '../launch';
import { createPage, mockApi } from '../mockApi';
import { renderApp } from '../renderApp';

describe('acceptance check 11: voice search', () => {
  it('fills the search field with a spoken category word and lists its results', async () => {
    const grocery = buildNearbyStore({ name: 'أسواق الزيتونة', category: 'grocery' });
    mockApi.onGet('/stores').reply(({ params }) => [200, createPage(params.q === 'بقالة' ? [grocery] : [])]);
    const { services } = await renderApp({ preferences: { language: 'ar' } });

    await pressControl('البحث بالصوت');
    act(() => services.speech.emitFinalText('بقالة'));
    await advanceTime();

    expect(screen.getByDisplayValue('بقالة')).toBeOnTheScreen();
    expect(screen.getByText('أسواق الزيتونة')).toBeOnTheScreen();
  });
});
