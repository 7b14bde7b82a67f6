import type { PickedFile } from '../filePicker/filePicker';

export interface ImagePicker {
  /** Resolves to at most `maxCount` images, and to none if the user cancels. */
  pickImages: (maxCount: number) => Promise<PickedFile[]>;
}
