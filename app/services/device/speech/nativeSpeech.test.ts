import { start, stop } from '@dbkable/react-native-speech-to-text';
import { DeviceEventEmitter, Platform } from 'react-native';

import { nativeSpeech } from './nativeSpeech';

jest.mock('@dbkable/react-native-speech-to-text', () => {
  const emitter = require('react-native').DeviceEventEmitter;
  return {
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
    addSpeechResultListener: listener => emitter.addListener('onSpeechResult', listener),
    addSpeechErrorListener: listener => emitter.addListener('onSpeechError', listener),
    addAudioMeterUpdateListener: listener => emitter.addListener('audioMeterUpdate', listener),
  };
});

function startRecognition(language = 'ar') {
  const callbacks = { onAudioLevel: jest.fn(), onPartialText: jest.fn(), onFinalText: jest.fn(), onFailure: jest.fn() };
  return { ...callbacks, cancelRecognition: nativeSpeech.startRecognition({ language, ...callbacks }) };
}

function emitResult(transcript, { isFinal = false } = {}) {
  DeviceEventEmitter.emit('onSpeechResult', { transcript, isFinal, confidence: 1 });
}

afterEach(() => jest.runOnlyPendingTimers());

describe('nativeSpeech', () => {
  it.each([
    ['ar', 'ar-SA'],
    ['en', 'en-US'],
  ])('starts the recognizer for the language %s with the locale %s', (language, expectedLocale) => {
    startRecognition(language);

    expect(start).toHaveBeenCalledWith({ language: expectedLocale });
  });

  it('reports partial text', () => {
    const { onPartialText } = startRecognition();

    emitResult('حلويات');

    expect(onPartialText).toHaveBeenCalledWith('حلويات');
  });

  it('reports the audio level', () => {
    const { onAudioLevel } = startRecognition();

    DeviceEventEmitter.emit('audioMeterUpdate', { level: 0.6 });

    expect(onAudioLevel).toHaveBeenCalledWith(0.6);
  });

  it('reports the final text once, although stop() emits it again', () => {
    const { onFinalText } = startRecognition();

    emitResult('حلويات', { isFinal: true });
    emitResult('حلويات', { isFinal: true });

    expect(onFinalText.mock.calls).toEqual([['حلويات']]);
  });

  it('ends with the partial text after a pause', () => {
    const { onFinalText } = startRecognition();

    emitResult('حلويات');
    jest.advanceTimersByTime(1_800);

    expect(onFinalText).toHaveBeenCalledWith('حلويات');
  });

  it('reports silence when only empty results arrive for 7 seconds', () => {
    const { onFailure } = startRecognition();

    jest.advanceTimersByTime(6_000);
    emitResult('');
    jest.advanceTimersByTime(1_000);

    expect(onFailure).toHaveBeenCalledWith('silence');
  });

  it('ends continuous speech after 15 seconds', () => {
    const { onFinalText } = startRecognition();

    for (let second = 1; second <= 20; second++) {
      emitResult(`word ${second}`);
      jest.advanceTimersByTime(1_000);
    }

    expect(onFinalText.mock.calls).toEqual([['word 15']]);
  });

  it('reports a missing recognizer when start() rejects with NOT_AVAILABLE', async () => {
    start.mockRejectedValueOnce({ code: 'NOT_AVAILABLE' });

    const { onFailure } = startRecognition();
    await jest.advanceTimersByTimeAsync(0);

    expect(onFailure).toHaveBeenCalledWith('unavailable');
  });

  it.each([
    ['NETWORK_ERROR', 'network'],
    ['RECOGNIZER_BUSY', 'error'],
  ])('reports the error %s as the failure %s', (code, expectedFailure) => {
    const { onFailure } = startRecognition();

    DeviceEventEmitter.emit('onSpeechError', { code });

    expect(onFailure).toHaveBeenCalledWith(expectedFailure);
  });

  it.each([
    ['ios', 200, 'dictation'],
    ['ios', 3_000, 'silence'],
    ['android', 200, 'error'],
  ])('reports UNKNOWN_ERROR on %s after %i ms of listening as %s', async (platform, durationMs, expectedFailure) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { onFailure } = startRecognition();
    await jest.advanceTimersByTimeAsync(durationMs);

    DeviceEventEmitter.emit('onSpeechError', { code: 'UNKNOWN_ERROR' });

    expect(onFailure).toHaveBeenCalledWith(expectedFailure);
  });

  it('releases the microphone after an error', () => {
    startRecognition();

    DeviceEventEmitter.emit('onSpeechError', { code: 'UNKNOWN_ERROR' });

    expect(stop).toHaveBeenCalledTimes(1);
  });

  it('calls no callback after cancellation', () => {
    const { onFinalText, onFailure, cancelRecognition } = startRecognition();

    cancelRecognition();
    emitResult('حلويات', { isFinal: true });
    jest.advanceTimersByTime(15_000);

    expect(onFinalText).not.toHaveBeenCalled();
    expect(onFailure).not.toHaveBeenCalled();
  });
});
