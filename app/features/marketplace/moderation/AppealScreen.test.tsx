import { screen } from '@testing-library/react-native';

import { fillFields, pressControl } from '../../../../test/interactions';
import { listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { AppealScreen } from './AppealScreen';
import { MyAppealsScreen } from './MyAppealsScreen';

const SUBJECT = { subjectType: 'item', subjectId: 'item-1', subjectTitle: 'Freekeh', decisionReason: 'Copied photo' };

function mockAppeals(...appeals) {
  const data = appeals.map(appeal => ({ ...SUBJECT, id: 'appeal-1', message: 'It is ours', answer: null, ...appeal }));
  mockApi.onGet('/me/appeals').reply(200, { data, nextCursor: null });
}

describe('AppealScreen', () => {
  it('sends the message with its subject', async () => {
    mockAppeals();
    mockApi.onPost('/me/appeals').reply(204);
    await renderScreen(AppealScreen, { params: SUBJECT });

    await fillFields({ 'Your appeal': 'It is ours' });
    await pressControl('Send appeal');

    expect(listRequestBodies('post', '/me/appeals')).toEqual([
      { subjectType: 'item', subjectId: 'item-1', message: 'It is ours' },
    ]);
  });

  it('says that an earlier appeal is open', async () => {
    mockAppeals({ status: 'open' });

    await renderScreen(AppealScreen, { params: SUBJECT });

    expect(await screen.findByText(/earlier appeal is waiting/)).toBeOnTheScreen();
  });
});

describe('MyAppealsScreen', () => {
  it('shows the answer', async () => {
    mockAppeals({ status: 'rejected', answer: 'The photo is a stock image' });

    await renderScreen(MyAppealsScreen);

    expect(await screen.findByText('The photo is a stock image')).toBeOnTheScreen();
  });
});
