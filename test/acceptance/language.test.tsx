import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { pressControl } from '../interactions';
import { relaunchApp, renderApp } from '../renderApp';

/** The `direction` style of the nearest ancestor that has one, which is what the native layout follows. */
function getLayoutDirection(element) {
  return StyleSheet.flatten(element.props.style)?.direction ?? getLayoutDirection(element.parent);
}

async function switchToArabic() {
  await pressControl('Account', 'tab');
  await pressControl(/Language/);
  await pressControl('العربية', 'radio');
}

describe('acceptance check 12: language', () => {
  it('mirrors the layout and translates the labels after a switch to Arabic', async () => {
    await renderApp();
    expect(getLayoutDirection(screen.getByRole('tab', { name: 'Account' }))).toBe('ltr');

    await switchToArabic();

    expect(getLayoutDirection(screen.getByRole('tab', { name: 'حسابي' }))).toBe('rtl');
    expect(getLayoutDirection(screen.getByText('التفضيلات'))).toBe('rtl');
  });

  it('starts in Arabic at the next launch', async () => {
    const { services } = await renderApp();
    await switchToArabic();

    await relaunchApp(services);

    expect(getLayoutDirection(screen.getByRole('tab', { name: 'حسابي' }))).toBe('rtl');
  });
});
