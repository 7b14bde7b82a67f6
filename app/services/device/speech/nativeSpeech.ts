export const nativeSpeech = {};
