import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillFields, pressControl } from '../../../../test/interactions';
import { createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SignUpScreen } from './SignUpScreen';

async function submitSignUp(textsByLabel) {
  await renderScreen(SignUpScreen);
  await fillFields({ Name: 'Reem', 'E-mail': 'reem@example.com', Password: 'correct horse', ...textsByLabel });
  await pressControl('Create account');
}

describe('SignUpScreen', () => {
  it("sends the app's language with the form", async () => {
    await submitSignUp();

    expect(listRequestBodies('post', '/auth/signup')).toEqual([
      { displayName: 'Reem', email: 'reem@example.com', password: 'correct horse', language: 'en' },
    ]);
  });

  it('rejects a short password before sending it', async () => {
    await submitSignUp({ Password: 'short' });

    expect(screen.getByText('Enter at least 8 characters.')).toBeOnTheScreen();
    expect(mockApi.history.post).toEqual([]);
  });

  it('says that the address already has an account', async () => {
    mockApi.onPost('/auth/signup').reply(...createProblemReply(409, 'email_taken'));

    await submitSignUp();

    expect(screen.getByText('This e-mail address already has an account.')).toBeOnTheScreen();
  });

  it.each([
    ['Terms of use', 'https://api.example.com/terms?lang=en'],
    ['Privacy policy', 'https://api.example.com/privacy?lang=en'],
  ])('links %s to %s', async (label, expectedUrl) => {
    Linking.openURL.mockResolvedValue();
    await renderScreen(SignUpScreen);

    await pressControl(label, 'link');

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });
});
