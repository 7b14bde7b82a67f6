// The entry point of the child process that encodes a large photo. It replies with the JPEG, or with the decoder's error.
import { encodePhoto, type ImageSource } from './photoEncoding.ts';

process.once('message', async ({ upload }: { upload: ImageSource }) => {
  process.send?.(await encodePhoto(upload).catch((error: Error) => error));
});
