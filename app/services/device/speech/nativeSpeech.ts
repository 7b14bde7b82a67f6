import {
  addAudioMeterUpdateListener,
  addSpeechErrorListener,
  addSpeechResultListener,
  type SpeechError,
  type SpeechResult,
  start,
  stop,
} from '@dbkable/react-native-speech-to-text';
import { Platform } from 'react-native';

import type { RecognitionOptions, Speech, SpeechFailure } from './speech';

// Android reports nothing when it hears no speech, and iOS does not end an utterance by itself.
const INITIAL_SILENCE_TIMEOUT_MS = 7_000;
const TRAILING_SILENCE_TIMEOUT_MS = 1_800;
const OVERALL_TIMEOUT_MS = 15_000;
const RECOGNIZER_STARTUP_MS = 1_000;

const LOCALES: Record<RecognitionOptions['language'], string> = { ar: 'ar-SA', en: 'en-US' };

const FAILURES_BY_ERROR_CODE: Partial<Record<string, SpeechFailure>> = {
  NOT_AVAILABLE: 'unavailable',
  NETWORK_ERROR: 'network',
  NETWORK_TIMEOUT: 'network',
};

/**
 * On iOS, the library reports each of Apple's errors as UNKNOWN_ERROR without its code, so the cause is a guess from
 * the timing. Missing assets (102), disabled Dictation (201) and a failed initialization (300) should end the task as
 * it starts, whereas no speech (1110) follows a period of listening.
 */
function classifyError(code: string, listeningDurationMs: number): SpeechFailure {
  if (Platform.OS === 'ios' && code === 'UNKNOWN_ERROR') {
    return listeningDurationMs < RECOGNIZER_STARTUP_MS ? 'dictation' : 'silence';
  }
  return FAILURES_BY_ERROR_CODE[code] ?? 'error';
}

function startRecognition(options: RecognitionOptions): () => void {
  let recognizedText = '';
  let isActive = true;
  let listeningStartTime: number | undefined;
  let silenceTimeoutId = setTimeout(() => finishRecognition('silence'), INITIAL_SILENCE_TIMEOUT_MS);
  const overallTimeoutId = setTimeout(() => finishRecognition('silence'), OVERALL_TIMEOUT_MS);
  const subscriptions = [
    addSpeechResultListener(handleResult),
    addSpeechErrorListener(handleError),
    addAudioMeterUpdateListener(({ level }) => options.onAudioLevel(level)),
  ];

  function stopRecognition(): void {
    if (!isActive) {
      return;
    }
    isActive = false;
    clearTimeout(silenceTimeoutId);
    clearTimeout(overallTimeoutId);
    subscriptions.forEach(subscription => subscription.remove());
    // Only stop() releases the microphone after an error on iOS. Its own failure leaves nothing to recover.
    stop().catch(() => undefined);
  }

  /** Reports `failure` only if no text was recognized before it. */
  function finishRecognition(failure: SpeechFailure): void {
    if (!isActive) {
      return;
    }
    stopRecognition();
    if (recognizedText === '') {
      options.onFailure(failure);
    } else {
      options.onFinalText(recognizedText);
    }
  }

  function handleResult({ transcript, isFinal }: SpeechResult): void {
    const text = transcript.trim();
    // An empty or repeated partial result is not speech, so it must not extend the silence timeout.
    if (text !== '' && text !== recognizedText) {
      recognizedText = text;
      options.onPartialText(text);
      clearTimeout(silenceTimeoutId);
      silenceTimeoutId = setTimeout(() => finishRecognition('silence'), TRAILING_SILENCE_TIMEOUT_MS);
    }
    if (isFinal) {
      finishRecognition('silence');
    }
  }

  function handleError({ code }: SpeechError): void {
    finishRecognition(classifyError(code, listeningStartTime ? Date.now() - listeningStartTime : 0));
  }

  start({ language: LOCALES[options.language] }).then(() => {
    listeningStartTime = Date.now();
  }, handleError);
  return stopRecognition;
}

export const nativeSpeech: Speech = { startRecognition };
