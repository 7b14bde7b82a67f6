/** The `emit` functions drive the recognition that is in progress. */
export function createFakeSpeech() {
  let recognition = null;

  return {
    startRecognition: jest.fn(options => {
      recognition = options;
      return () => {
        recognition = null;
      };
    }),
    isListening: () => recognition !== null,
    emitPartialText: text => recognition.onPartialText(text),
    emitFinalText: text => recognition.onFinalText(text),
    emitFailure: failure => recognition.onFailure(failure),
  };
}
