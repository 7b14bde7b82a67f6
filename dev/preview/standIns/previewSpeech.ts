import type { Speech } from '../../../app/services/device/speech/speech';
import { showSystemDialog } from '../systemDialog';

/** Takes the utterance from a text input. An empty input is silence. */
export const previewSpeech: Speech = {
  startRecognition({ onAudioLevel, onPartialText, onFinalText, onFailure }) {
    const input = Object.assign(document.createElement('input'), { ariaLabel: 'Spoken words', dir: 'auto' });
    input.addEventListener('input', () => {
      onAudioLevel(Math.random());
      onPartialText(input.value);
    });

    showSystemDialog('Type what you would say.', ['Say it'], input).then(() =>
      input.value.trim() === '' ? onFailure('silence') : onFinalText(input.value),
    );
    return () => input.closest('dialog')?.remove();
  },
};
