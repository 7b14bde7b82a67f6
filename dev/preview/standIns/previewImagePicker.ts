import type { ImagePicker } from '../../../app/services/device/imagePicker/imagePicker';
import { pickBrowserFiles } from './previewFilePicker';

export const previewImagePicker: ImagePicker = {
  pickImages: maxCount => pickBrowserFiles('image/*', maxCount),
};
