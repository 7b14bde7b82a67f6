import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { createProblemReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';

async function submitChange() {
  const { onNavigate } = await renderScreen(ChangePasswordScreen, { user: buildUser() });
  await fillFields({ 'Current password': 'correct horse', 'New password': 'another horse' });
  await pressControl('Save');
  return { onNavigate };
}

describe('ChangePasswordScreen', () => {
  it('closes after the change', async () => {
    mockApi.onPut('/me/password', { currentPassword: 'correct horse', newPassword: 'another horse' }).reply(204);

    const { onNavigate } = await submitChange();

    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
  });

  it('stays open with the error when the current password is wrong', async () => {
    const errors = [{ path: 'currentPassword', code: 'password_incorrect' }];
    mockApi.onPut('/me/password').reply(...createProblemReply(422, 'validation_failed', errors));

    const { onNavigate } = await submitChange();

    expect(screen.getByText('The password is incorrect.')).toBeOnTheScreen();
    expect(onNavigate).not.toHaveBeenCalled();
  });
});
