import { screen } from '@testing-library/react-native';

import { buildRating, buildRatingSummary, mockRatings } from '../../../../test/fixtures/ratings';
import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { RatingFormScreen } from './RatingFormScreen';

const TARGET = { targetType: 'item', targetId: 'item-1' };
const TEXT_LABEL = 'Your review (optional)';

function renderForm() {
  return renderScreen(RatingFormScreen, { params: { ...TARGET, targetName: 'Falafel plate' }, user: buildUser() });
}

async function submitRating(text) {
  await pressControl('5 stars', 'radio');
  await fillFields({ [TEXT_LABEL]: text });
  await pressControl('Post rating');
}

beforeEach(() => mockRatings([]));

describe('RatingFormScreen', () => {
  it('posts the stars and the text', async () => {
    mockApi.onPost('/ratings').reply(200, buildRating());
    await renderForm();

    await submitRating('Crisp');

    expect(listRequestBodies('post', '/ratings')).toEqual([{ ...TARGET, stars: 5, text: 'Crisp' }]);
  });

  it('closes once the rating is saved', async () => {
    mockApi.onPost('/ratings').reply(200, buildRating());
    const { onNavigate } = await renderForm();

    await submitRating('Crisp');

    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
  });

  it('asks for stars when none is selected', async () => {
    await renderForm();

    await pressControl('Post rating');

    expect(screen.getByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  });

  it('rejects a text of more than 500 characters', async () => {
    await renderForm();

    await submitRating('a'.repeat(501));

    expect(screen.getByText('Enter 500 characters at most.')).toBeOnTheScreen();
  });

  it('starts from the previous rating', async () => {
    mockRatings([], buildRating({ stars: 2, text: 'Slow' }));

    await renderForm();

    expect(screen.getByRole('radio', { name: '2 stars' })).toBeChecked();
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Slow');
  });

  it('keeps typed text when the previous rating loads late', async () => {
    const summary = buildRatingSummary([], buildRating({ text: 'Slow' }));
    mockApi.onGet('/ratings/summary').reply(() => new Promise(resolve => setTimeout(resolve, 1000, [200, summary])));
    await renderForm();
    await fillFields({ [TEXT_LABEL]: 'Crisp' });

    await advanceTime(1000);

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Crisp');
  });

  it('does not erase a previous review that failed to load', async () => {
    mockApi.onGet('/ratings/summary').networkError();
    await renderForm();
    mockRatings([], buildRating({ text: 'Slow' }));

    await submitRating('');

    expect(listRequestBodies('post', '/ratings')).toMatchObject([{ stars: 5, text: 'Slow' }]);
  });

  it("keeps the values and explains when the item is the member's own", async () => {
    mockApi.onPost('/ratings').reply(...createProblemReply(409, 'own_listing'));
    await renderForm();

    await submitRating('Crisp');

    expect(screen.getByText('You cannot rate your own store or items.')).toBeOnTheScreen();
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Crisp');
  });

  it('opens while offline and shows the retry message on submit', async () => {
    mockApi.onGet('/ratings/summary').networkError();
    mockApi.onPost('/ratings').networkError();
    await renderForm();

    await submitRating('Crisp');

    expect(screen.getByText(/Check your connection and try again/)).toBeOnTheScreen();
  });
});
