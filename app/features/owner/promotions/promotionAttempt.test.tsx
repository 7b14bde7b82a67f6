import { screen } from '@testing-library/react-native';

import { buildPromotion } from '../../../../test/fixtures/promotions';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createProblemReply, listIdempotencyKeys, mockApi } from '../../../../test/mockApi';
import { CONFIRM_LABEL, mockQuote, renderPromote } from '../../../../test/promoteScreen';

describe('an attempt that a gateway answers with 504', () => {
  const OUTCOME_URL = '/promotions/outcome';
  const EARLIER_TITLE = 'Your last promotion went through';

  function restartApp(user) {
    screen.unmount();
    return renderPromote({}, user);
  }

  beforeEach(async () => {
    mockQuote({ coinBalance: 60 });
    mockApi.onPost('/promotions').reply(504, '<h1>Gateway Timeout</h1>');
    mockApi.onGet(OUTCOME_URL).reply(200, { promotion: buildPromotion() });
    await renderPromote();
    mockQuote({ coinBalance: 10 });
    await pressControl(CONFIRM_LABEL);
    mockQuote();
  });

  it('is shown as unconfirmed, although the balance is now insufficient', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/could not confirm the promotion/);
  });

  it('is not followed by a count of missing coins', () => {
    expect(screen.queryByText('Still needed')).not.toBeOnTheScreen();
  });

  it('is resolved after a restart, before another purchase is offered', async () => {
    await restartApp();

    expect(screen.getByText(EARLIER_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: CONFIRM_LABEL })).not.toBeOnTheScreen();
  });

  it('blocks another purchase while its outcome cannot be loaded', async () => {
    mockApi.onGet(OUTCOME_URL).networkError();

    await restartApp();

    expect(screen.getByRole('alert')).toHaveTextContent(/could not confirm the promotion/);
    expect(screen.queryByRole('button', { name: CONFIRM_LABEL })).not.toBeOnTheScreen();
  });

  it('shares its key with the next purchase if it has bought nothing yet', async () => {
    mockApi.onGet(OUTCOME_URL).reply(200, { promotion: null });
    await restartApp();

    await pressControl(CONFIRM_LABEL);

    const [firstKey] = listIdempotencyKeys();
    expect(listIdempotencyKeys()).toEqual([expect.any(String), firstKey]);
  });

  it('is shown as bought instead of a purchase of another plan', async () => {
    mockApi.onPost('/promotions').reply(...createProblemReply(409, 'idempotency_key_reused'));

    await pressControl(/^1 day/, 'radio');
    await pressControl('Promote now for 10 coins');

    expect(screen.getByText(EARLIER_TITLE)).toBeOnTheScreen();
  });

  it('is followed by a new key once its promotion has been shown', async () => {
    await restartApp();

    await pressControl('Buy another promotion');
    await pressControl(CONFIRM_LABEL);

    expect(new Set(listIdempotencyKeys()).size).toBe(2);
  });

  it('is not shown to another account', async () => {
    await restartApp(buildUser({ id: 'user-2' }));

    expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeOnTheScreen();
  });
});
