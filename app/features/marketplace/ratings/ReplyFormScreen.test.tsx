import { screen } from '@testing-library/react-native';

import { buildRating } from '../../../../test/fixtures/ratings';
import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ReplyFormScreen } from './ReplyFormScreen';

const REPLY = { text: 'Thank you', repliedAt: '2027-02-11T12:00:00Z' };

function renderForm() {
  return renderScreen(ReplyFormScreen, { params: { ratingId: 'rating-1' }, user: buildUser({ id: 'owner-1' }) });
}

async function postReply() {
  mockApi.onGet('/ratings/rating-1').reply(200, buildRating());
  const result = await renderForm();
  mockApi.onPut('/ratings/rating-1/reply').reply(200, buildRating({ reply: REPLY }));
  mockApi.onGet('/ratings/rating-1').reply(200, buildRating({ reply: REPLY }));
  await fillFields({ 'Your reply': 'Thank you' });
  await pressControl('Post reply');
  return result;
}

describe('ReplyFormScreen', () => {
  it('posts the reply', async () => {
    await postReply();

    expect(listRequestBodies('put', '/ratings/rating-1/reply')).toEqual([{ text: 'Thank you' }]);
  });

  it('closes once the reply is saved', async () => {
    const { onNavigate } = await postReply();

    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
  });

  it('starts from the previous reply', async () => {
    mockApi.onGet('/ratings/rating-1').reply(200, buildRating({ reply: REPLY }));

    await renderForm();

    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Thank you');
  });

  it('says that a deleted review is no longer available', async () => {
    mockApi.onGet('/ratings/rating-1').reply(...createProblemReply(404, 'not_found'));

    await renderForm();

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });
});
