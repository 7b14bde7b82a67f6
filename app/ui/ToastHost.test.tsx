import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '../../test/launch';
import { renderScreen } from '../../test/renderScreen';
import { showToast } from './toast';

async function showToastUntilHidden(message) {
  act(() => showToast(message));
  await advanceTime(5000);
}

describe('a toast', () => {
  it('is announced each time it appears', async () => {
    await renderScreen(() => null);

    await showToastUntilHidden('Saved');
    await showToastUntilHidden('Saved');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Saved'], ['Saved']]);
  });
});
