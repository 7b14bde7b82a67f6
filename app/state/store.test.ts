import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildUser } from '../../test/fixtures/users';
import { loadStore } from './store';

describe('loadStore', () => {
  it('gives a corrupt slice its initial state', async () => {
    await AsyncStorage.setItem('state.recentSearches', '["fala');

    const store = await loadStore();

    expect(store.getState().recentSearches).toEqual([]);
  });

  it('restores the other slices when one is corrupt', async () => {
    await AsyncStorage.setItem('state.recentSearches', '["fala');
    await AsyncStorage.setItem('state.currentUser', JSON.stringify(buildUser()));

    const store = await loadStore();

    expect(store.getState().currentUser).toEqual(buildUser());
  });

  it('adds the preferences that an older version did not store', async () => {
    await AsyncStorage.setItem('state.preferences', JSON.stringify({ language: 'en' }));

    const store = await loadStore();

    expect(store.getState().preferences).toMatchObject({ language: 'en', theme: 'system' });
  });

  it('restores the radius and no other filter', async () => {
    await AsyncStorage.setItem('state.searchFilters', JSON.stringify({ radiusKm: 25, category: 'cafe' }));

    const store = await loadStore();

    expect(store.getState().searchFilters).toMatchObject({ radiusKm: 25, category: null });
  });
});
