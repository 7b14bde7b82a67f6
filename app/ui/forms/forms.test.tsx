import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { fillFields } from '../../../test/interactions';
import { advanceTime } from '../../../test/launch';
import { renderScreen } from '../../../test/renderScreen';
import { ApiError } from '../../services/api/apiError';
import { Button } from '../Button';
import { FormErrorNotice } from './FormErrorNotice';
import { FormExitGuard } from './FormExitGuard';
import { FormTextField } from './FormTextField';
import { useFormSubmit } from './useFormSubmit';

function NameForm({ saveValues, defaultValues = { name: '' } }) {
  const form = useForm({ defaultValues });
  const submitForm = useFormSubmit(form, saveValues);
  return (
    <>
      <FormTextField control={form.control} name="name" label="Name" isRequired limits={{ minLength: 2 }} />
      <FormErrorNotice control={form.control} />
      <FormExitGuard control={form.control} />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}

function renderForm(saveValues, defaultValues) {
  return renderScreen(() => <NameForm saveValues={saveValues} defaultValues={defaultValues} />);
}

async function submitName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();
}

describe('form', () => {
  it('rejects a value below its limit without saving', async () => {
    const saveValues = jest.fn();
    await renderForm(saveValues);

    await submitName('a');

    expect(screen.getByText('Enter at least 2 characters.')).toBeOnTheScreen();
    expect(saveValues).not.toHaveBeenCalled();
  });

  it('refers to the invalid field of a form with several fields', async () => {
    await renderForm(jest.fn(), { name: '', phone: '' });

    await submitName('a');

    expect(screen.getByText('Check the marked fields.')).toBeOnTheScreen();
  });

  it('adds no notice to the error of its only field', async () => {
    await renderForm(jest.fn());

    await submitName('a');

    expect(screen.queryByText('Check the marked fields.')).not.toBeOnTheScreen();
  });

  it("shows the server's error beside its field", async () => {
    await renderForm(
      jest.fn().mockRejectedValue(new ApiError('validation_failed', '', [{ path: 'name', code: 'invalid' }])),
    );

    await submitName('Jasmine');

    expect(screen.getByText('This value is not valid.')).toBeOnTheScreen();
  });

  it('shows the retry message and preserves the values after a timeout', async () => {
    const { onNavigate } = await renderForm(jest.fn().mockRejectedValue(new ApiError('timeout', '')));

    await submitName('Jasmine');

    expect(screen.getByText('The server is taking too long. Try again.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Jasmine')).toBeOnTheScreen();
    expect(onNavigate).not.toHaveBeenCalled();
  });

  it('saves once when the button is pressed twice', async () => {
    const saveValues = jest.fn(() => new Promise(() => {}));
    await renderForm(saveValues);

    await submitName('Jasmine');
    await submitName('Jasmine');

    expect(saveValues).toHaveBeenCalledTimes(1);
  });

  it('ignores an edit during a save', async () => {
    await renderForm(() => new Promise(() => {}));
    await submitName('35');

    await fillFields({ Name: '3,5' });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('35');
  });

  it('accepts an edit after a failed save', async () => {
    await renderForm(jest.fn().mockRejectedValue(new ApiError('timeout', '')));
    await submitName('35');

    await fillFields({ Name: '3,5' });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('3,5');
  });

  it('closes after a save that succeeds on the second attempt', async () => {
    const { onNavigate } = await renderForm(
      jest.fn().mockRejectedValueOnce(new ApiError('timeout', '')).mockResolvedValue(),
    );

    await submitName('Jasmine');
    await submitName('Jasmine');

    expect(onNavigate.mock.calls).toEqual([['GO_BACK', undefined]]);
  });
});
