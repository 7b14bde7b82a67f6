import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../test/launch';
import { renderScreen } from '../../../test/renderScreen';
import { ApiError } from '../../services/api/apiError';
import { ActionSheet } from './ActionSheet';

async function selectDeleteAction(onConfirm) {
  const onClose = jest.fn();
  const confirmation = { title: 'Delete it?', message: 'This is final.', confirmLabel: 'Yes', onConfirm };
  await renderScreen(() => (
    <ActionSheet isVisible onClose={onClose} actions={[{ icon: 'delete', label: 'Delete', confirmation }]} />
  ));
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  return { onClose };
}

describe('ActionSheet', () => {
  it('asks before it runs an action that has a confirmation', async () => {
    const onConfirm = jest.fn();

    await selectDeleteAction(onConfirm);

    expect(screen.getByText('This is final.')).toBeOnTheScreen();
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('stays open with the error when the confirmed action fails', async () => {
    const { onClose } = await selectDeleteAction(jest.fn().mockRejectedValue(new ApiError('forbidden', '')));

    fireEvent.press(screen.getByRole('button', { name: 'Yes' }));
    await advanceTime();

    expect(screen.getByText('You do not have permission to do this.')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});
