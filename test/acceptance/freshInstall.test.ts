import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../launch';
import { getCurrentRouteName, relaunchApp, renderApp } from '../renderApp';

const FIRST_CARD_TITLE = 'كل ما تشتاق إليه قريب منك';

async function finishTutorial() {
  for (const label of ['التالي', 'التالي', 'التالي', 'تم']) {
    fireEvent.press(screen.getByText(label));
    await advanceTime(1_000);
  }
}

describe('acceptance check 1: fresh install', () => {
  it('shows the tutorial in Arabic', async () => {
    await renderApp({ keepsStorage: true });

    expect(screen.getByText(FIRST_CARD_TITLE)).toBeOnTheScreen();
  });

  it('does not show the tutorial after Done and a relaunch', async () => {
    const { services } = await renderApp({ keepsStorage: true });
    await finishTutorial();

    await relaunchApp(services);

    expect(screen.queryByText(FIRST_CARD_TITLE)).toBeNull();
    expect(getCurrentRouteName()).toBe('Home');
  });

  it('prompts for location only after the tutorial', async () => {
    const { services } = await renderApp({ keepsStorage: true });
    expect(services.permissions.requestPermission).not.toHaveBeenCalled();

    await finishTutorial();

    expect(services.permissions.requestPermission.mock.calls).toEqual([['location']]);
  });
});
