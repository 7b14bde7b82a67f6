import { endSession } from '../../common/session/sessionSlices';
import { addRecentSearch, recentSearchesSlice, removeRecentSearch } from './recentSearchesSlice';

const { reducer } = recentSearchesSlice;

describe('recentSearchesSlice', () => {
  it('moves a repeated search to the front, whatever its case and spacing', () => {
    expect(reducer(['فلافل', 'arabic bread'], addRecentSearch(' Arabic  bread '))).toEqual(['Arabic bread', 'فلافل']);
  });

  it('ignores a blank search', () => {
    expect(reducer([], addRecentSearch('  '))).toEqual([]);
  });

  it('keeps the six newest searches', () => {
    expect(reducer(['6', '5', '4', '3', '2', '1'], addRecentSearch('7'))).toEqual(['7', '6', '5', '4', '3', '2']);
  });

  it('removes one search', () => {
    expect(reducer(['فلافل', 'خبز'], removeRecentSearch('فلافل'))).toEqual(['خبز']);
  });

  it('is cleared on sign-out', () => {
    expect(reducer(['فلافل'], endSession())).toEqual([]);
  });
});
