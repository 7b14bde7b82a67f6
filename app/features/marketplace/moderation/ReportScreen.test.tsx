import { screen } from '@testing-library/react-native';

import { fillFields, pressControl } from '../../../../test/interactions';
import { createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ReportScreen } from './ReportScreen';

function renderReport(targetType = 'store') {
  return renderScreen(ReportScreen, { params: { targetType, targetId: 'target-1' } });
}

async function submitReport() {
  await pressControl(/Closed for good/, 'radio');
  await fillFields({ 'Details (optional)': 'Empty since May' });
  await pressControl('Send report');
}

async function fillNotice() {
  await pressControl(/Against the law/, 'radio');
  await fillFields({
    'Why is it illegal?': 'Counterfeit',
    'Your full name': 'Huda',
    'E-mail for our decision': 'huda@example.com',
  });
}

describe('ReportScreen', () => {
  it("sends a visitor's report", async () => {
    mockApi.onPost('/reports').reply(204);
    await renderReport();

    await submitReport();

    expect(listRequestBodies('post', '/reports')).toEqual([
      { targetType: 'store', targetId: 'target-1', reason: 'closed', note: 'Empty since May' },
    ]);
  });

  it('closes once the report is sent', async () => {
    mockApi.onPost('/reports').reply(204);
    const { onNavigate } = await renderReport();

    await submitReport();

    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
  });

  it('sends a notice of illegal content with its notifier', async () => {
    mockApi.onPost('/reports').reply(204);
    await renderReport();
    await fillNotice();

    await pressControl(/good faith/, 'switch');
    await pressControl('Send report');

    expect(listRequestBodies('post', '/reports')).toMatchObject([
      { reason: 'illegal', notifierName: 'Huda', notifierEmail: 'huda@example.com', isInGoodFaith: true },
    ]);
  });

  it('sends no notice without the statement of good faith', async () => {
    await renderReport();
    await fillNotice();

    await pressControl('Send report');

    expect(screen.getByText('Confirm this statement to send the report.')).toBeOnTheScreen();
  });

  it('omits the notifier after another reason is chosen', async () => {
    mockApi.onPost('/reports').reply(204);
    await renderReport();
    await pressControl(/Against the law/, 'radio');
    await pressControl('Send report');

    await pressControl(/Spam/, 'radio');
    await pressControl('Send report');

    expect(listRequestBodies('post', '/reports')).toEqual([
      { targetType: 'store', targetId: 'target-1', reason: 'spam', note: '' },
    ]);
  });

  it('sends nothing without a reason', async () => {
    await renderReport();

    await pressControl('Send report');

    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
    expect(listRequestBodies('post', '/reports')).toEqual([]);
  });

  it('does not offer the closure reason for a review', async () => {
    await renderReport('rating');

    expect(screen.queryByRole('radio', { name: /Closed for good/ })).toBeNull();
  });

  it('preserves the note when the server refuses the report', async () => {
    mockApi.onPost('/reports').reply(...createProblemReply(429, 'rate_limited'));
    await renderReport();

    await submitReport();

    expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
    expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Empty since May');
  });
});
