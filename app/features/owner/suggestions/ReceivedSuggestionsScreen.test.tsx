import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createPage, createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ReceivedSuggestionsScreen } from './ReceivedSuggestionsScreen';

const HOURS_SUGGESTION = {
  id: 'suggestion-1',
  kind: 'hours',
  status: 'open',
  storeId: 'store-1',
  storeName: 'Jasmine House',
  currentFields: { hours: { mon: '09:00-18:00', fri: '09:00-18:00' } },
  proposedFields: { hours: { mon: '09:00-18:00' } },
  memberCount: 1,
  ownerDeadline: '2027-02-19T12:00:00.000Z',
  createdAt: '2027-02-12T12:00:00.000Z',
};

function mockSuggestions(suggestions) {
  mockApi.onGet('/me/received-suggestions').reply(200, createPage(suggestions));
}

function renderSuggestion(fields) {
  mockSuggestions([{ ...HOURS_SUGGESTION, ...fields }]);
  return renderScreen(ReceivedSuggestionsScreen, { user: buildUser() });
}

describe('ReceivedSuggestionsScreen', () => {
  it('shows only the days that change', async () => {
    await renderSuggestion();

    expect(screen.getByText('Friday')).toBeOnTheScreen();
    expect(screen.queryByText('Monday')).toBeNull();
  });

  it.each([
    ['Accept', '/suggestions/suggestion-1/accept'],
    ['Reject', '/suggestions/suggestion-1/reject'],
  ])('decides with one press of %s', async (label, expectedPath) => {
    mockApi.onPost(expectedPath).reply(204);
    await renderSuggestion();

    await pressControl(label);

    expect(listRequestBodies('post', expectedPath)).toHaveLength(1);
  });

  it('removes a suggestion that another device has decided', async () => {
    await renderSuggestion();
    mockApi.onPost().reply(...createProblemReply(409, 'suggestion_decided'));
    mockSuggestions([]);

    await pressControl('Accept');

    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });

  it('states the consequences of accepting a closure', async () => {
    await renderSuggestion({ kind: 'closed', currentFields: {}, proposedFields: {} });

    expect(screen.getByText(/cancels its open vouchers/)).toBeOnTheScreen();
  });
});
