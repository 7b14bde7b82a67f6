export const previewSpeech = {};
