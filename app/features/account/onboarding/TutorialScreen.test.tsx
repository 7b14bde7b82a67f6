import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from '../../../../test/launch';
import { renderScreen } from '../../../../test/renderScreen';
import { TutorialScreen } from './TutorialScreen';

describe('TutorialScreen', () => {
  it('shows the second card after Next', async () => {
    await renderScreen(TutorialScreen);

    fireEvent.press(screen.getByText('Next'));
    await advanceTime(1_000);

    expect(screen.getByText('Ask in your own dialect')).toBeOnTheScreen();
  });

  it('shows the second card after a swipe to the right in Arabic', async () => {
    await renderScreen(TutorialScreen, { preferences: { language: 'ar' } });
    const swipeEvents = [0, 50, 150, 250].map(translationX => ({ translationX, velocityX: 600 }));

    fireGestureHandler(getByGestureTestId('rnrc-gesture-handler'), swipeEvents);
    await advanceTime(1_000);

    expect(screen.getByText('اسأل بلهجتك')).toBeOnTheScreen();
  });

  it('offers English on the first card', async () => {
    await renderScreen(TutorialScreen, { preferences: { language: 'ar' } });

    fireEvent.press(screen.getByText('English'));
    await advanceTime();

    expect(screen.getByText('A taste of home, close by')).toBeOnTheScreen();
  });

  it('goes back on Skip', async () => {
    const { onNavigate } = await renderScreen(TutorialScreen);

    fireEvent.press(screen.getByText('Skip'));

    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
  });
});
