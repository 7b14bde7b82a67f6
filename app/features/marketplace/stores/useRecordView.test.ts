import { screen } from '@testing-library/react-native';

import { createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { i18n } from '../../../i18n/i18n';
import { useRecordView } from './useRecordView';

const VISIT_URL = '/stores/store-1/visit';

function StoreScreen() {
  useRecordView('store-1');
  return null;
}

describe('useRecordView', () => {
  it('reports one view with the device id', async () => {
    mockApi.onPost(VISIT_URL).reply(204);

    await renderScreen(StoreScreen);

    expect(listRequestBodies('post', VISIT_URL)).toEqual([{ deviceId: 'device-1', kind: 'view' }]);
  });

  it('shows no error when the report is refused', async () => {
    mockApi.onPost(VISIT_URL).reply(...createProblemReply(429, 'rate_limited'));

    await renderScreen(StoreScreen);

    expect(screen.queryByText(i18n.t('errors.rate_limited'))).not.toBeOnTheScreen();
  });
});
