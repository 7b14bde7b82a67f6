import { screen } from '@testing-library/react-native';

import { buildLandmark } from '../../../../test/fixtures/content';
import { renderScreen } from '../../../../test/renderScreen';
import { LandmarkRowCard } from './LandmarkRowCard';

describe('LandmarkRowCard', () => {
  it.each([
    [true, 'Arabic guide'],
    [false, 'Guide'],
  ])('with isGuideArabic %s has the badge "%s"', async (isGuideArabic, expectedLabel) => {
    await renderScreen(() => <LandmarkRowCard landmark={buildLandmark({ isGuideArabic })} />);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});
