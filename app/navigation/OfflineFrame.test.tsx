import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '../../test/renderScreen';
import { OfflineFrame } from './OfflineFrame';

describe('OfflineFrame', () => {
  it('announces the loss of the connection to screen readers', async () => {
    await renderScreen(OfflineFrame);

    act(() => onlineManager.setOnline(false));

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['You are offline']]);
  });
});
