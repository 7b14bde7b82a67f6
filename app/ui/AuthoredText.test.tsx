import { screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderScreen } from '../../test/renderScreen';
import { AuthoredText } from './AuthoredText';

function LabeledDirectionContainer({ direction, children }) {
  return <View testID={direction}>{children}</View>;
}

describe('AuthoredText', () => {
  it.each([
    ['خبز طازج', 'en', 'rtl'],
    ['Fresh bread', 'ar', 'ltr'],
  ])('lays out "%s" in the %s app as %s', async (text, language, expectedDirection) => {
    await renderScreen(() => <AuthoredText>{text}</AuthoredText>, {
      preferences: { language },
      services: { DirectionContainer: LabeledDirectionContainer },
    });

    expect(within(screen.getByTestId(expectedDirection)).getByText(text)).toBeOnTheScreen();
  });

  it('marks the direction of mixed text', async () => {
    const text = 'U-Bahn قريب، اتصلوا +49 171 3920012';

    await renderScreen(() => <AuthoredText>{text}</AuthoredText>);

    expect(screen.getByText('\u200FU-Bahn قريب، اتصلوا \u2066+49\u00A0171\u00A03920012\u2069')).toBeOnTheScreen();
  });
});
