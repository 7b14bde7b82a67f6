import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakePermissions } from '../../../../test/fakes/fakeServices';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { renderScreen } from '../../../../test/renderScreen';
import { SearchScreen } from '../search/SearchScreen';

async function startListening(preferences) {
  const { services } = await renderScreen(SearchScreen, { params: { startsWith: 'voice' }, preferences });
  return services.speech;
}

async function denyPermission() {
  const permissions = createFakePermissions({ status: 'requestable', answer: 'blocked' });
  const { services } = await renderScreen(SearchScreen, { services: { permissions } });
  await pressControl('Search by voice');
  return services;
}

describe('the listening sheet', () => {
  it("gives the recognizer the app's language", async () => {
    const speech = await startListening({ language: 'ar' });

    expect(speech.startRecognition).toHaveBeenCalledWith(expect.objectContaining({ language: 'ar' }));
  });

  it('shows partial text without restarting the recognizer', async () => {
    const speech = await startListening();

    act(() => speech.emitPartialText('Syrian sweets'));

    expect(screen.getByText('Syrian sweets')).toBeOnTheScreen();
    expect(speech.startRecognition).toHaveBeenCalledTimes(1);
  });

  it('searches for the partial text on Search now', async () => {
    const speech = await startListening();
    act(() => speech.emitPartialText('Syrian sweets'));

    await pressControl('Search now');

    expect(screen.getByDisplayValue('Syrian sweets')).toBeOnTheScreen();
  });

  it('stops listening when it is closed', async () => {
    const speech = await startListening();

    await pressControl('Close');

    expect(speech.isListening()).toBe(false);
  });

  it.each([
    ['unavailable', 'Voice search is not available'],
    ['dictation', 'Voice search could not start'],
    ['silence', 'We did not hear anything'],
    ['network', 'Voice search needs the internet'],
    ['error', 'Voice search stopped'],
  ])('has its own message for the failure %s', async (failure, expectedTitle) => {
    const speech = await startListening();

    act(() => speech.emitFailure(failure));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('listens again on a retry', async () => {
    const speech = await startListening();
    act(() => speech.emitFailure('silence'));

    await pressControl('Try again');

    expect(speech.startRecognition).toHaveBeenCalledTimes(2);
  });

  it('focuses the search field on Type instead', async () => {
    const speech = await startListening();
    act(() => speech.emitFailure('unavailable'));

    await pressControl('Type instead');

    expect(screen.getByPlaceholderText('Store, item, service')).toHaveProp('autoFocus', true);
  });
});

describe('the microphone after a denied permission', () => {
  it('says why in a tooltip', async () => {
    await denyPermission();

    expect(screen.getByText(/needs permission to use the microphone/)).toBeOnTheScreen();
  });

  it('neither prompts nor listens on a press', async () => {
    const { permissions, speech } = await denyPermission();

    await pressControl('Voice search is off');

    expect(permissions.requestPermission).toHaveBeenCalledTimes(1);
    expect(speech.startRecognition).not.toHaveBeenCalled();
  });

  it('is enabled on return from the settings with the permission granted', async () => {
    const { permissions } = await denyPermission();
    permissions.checkPermission.mockResolvedValue('granted');

    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Search by voice' })).toBeOnTheScreen();
  });
});
