import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { listIdempotencyKeys, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { FeedbackScreen } from './FeedbackScreen';

async function submitFeedback(textsByLabel = {}) {
  await fillFields({ 'Your message': 'Add Malmö', ...textsByLabel });
  await pressControl('Send');
}

describe('FeedbackScreen', () => {
  it("sends a member's message with its topic", async () => {
    mockApi.onPost('/feedback').reply(204);
    await renderScreen(FeedbackScreen, { user: buildUser() });

    await pressControl('Problem', 'radio');
    await submitFeedback();

    expect(listRequestBodies('post', '/feedback')).toEqual([{ topic: 'problem', message: 'Add Malmö' }]);
  });

  it('closes after sending', async () => {
    mockApi.onPost('/feedback').reply(204);
    const { onNavigate } = await renderScreen(FeedbackScreen);

    await submitFeedback();

    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
  });

  it("sends a visitor's address for a reply", async () => {
    mockApi.onPost('/feedback').reply(204);
    await renderScreen(FeedbackScreen);

    await submitFeedback({ 'E-mail for a reply': 'layla@example.com' });

    expect(listRequestBodies('post', '/feedback')).toMatchObject([{ contactEmail: 'layla@example.com' }]);
  });

  it('does not send a blank message', async () => {
    await renderScreen(FeedbackScreen);

    await submitFeedback({ 'Your message': '  ' });

    expect(listRequestBodies('post', '/feedback')).toEqual([]);
  });

  it('retries with the same Idempotency-Key', async () => {
    mockApi.onPost('/feedback').networkError();
    await renderScreen(FeedbackScreen);

    await submitFeedback();
    await pressControl('Send');

    const [firstKey] = listIdempotencyKeys();
    expect(listIdempotencyKeys()).toEqual([expect.any(String), firstKey]);
  });

  it('preserves the message after a failed send', async () => {
    mockApi.onPost('/feedback').networkError();
    await renderScreen(FeedbackScreen);

    await submitFeedback();

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Add Malmö');
  });
});
