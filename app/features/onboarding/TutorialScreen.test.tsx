import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../test/launch';
import { renderScreen } from '../../../test/renderScreen';
import { TutorialScreen } from './TutorialScreen';

describe('TutorialScreen', () => {
  it('shows the second card after Next', async () => {
    await renderScreen(TutorialScreen);

    fireEvent.press(screen.getByText('Next'));
    await advanceTime(1_000);

    expect(screen.getByText('Ask in your own dialect')).toBeOnTheScreen();
  });

  it('offers English on the first card', async () => {
    await renderScreen(TutorialScreen, { preferences: { language: 'ar' } });

    fireEvent.press(screen.getByText('English'));
    await advanceTime();

    expect(screen.getByText('All you miss is close by')).toBeOnTheScreen();
  });

  it('goes back on Skip', async () => {
    const { onNavigate } = await renderScreen(TutorialScreen);

    fireEvent.press(screen.getByText('Skip'));

    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
  });
});
