import type { Schemas } from '../../api/apiTypes';

/**
 * 'unavailable' means that the device has no recognizer for the language, and 'dictation' that iOS's recognizer did not
 * start, as when Dictation is off.
 */
export type SpeechFailure = 'unavailable' | 'dictation' | 'silence' | 'network' | 'error';

export interface RecognitionOptions {
  language: Schemas['Language'];
  /** `level` is from 0 to 1. */
  onAudioLevel: (level: number) => void;
  onPartialText: (text: string) => void;
  onFinalText: (text: string) => void;
  onFailure: (failure: SpeechFailure) => void;
}

export interface Speech {
  /**
   * Recognizes one utterance, and ends with one call of `onFinalText` or `onFailure`. Needs the 'speech' permission.
   * Returns the function that cancels the recognition, after which no callback is called.
   */
  startRecognition: (options: RecognitionOptions) => () => void;
}
