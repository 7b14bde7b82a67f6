import type { ImagePicker, PickedImage } from '../../../app/services/device/imagePicker/imagePicker';

declare global {
  interface FormData {
    append(name: string, image: PickedImage): void;
  }
}

/** The result is still the File, which the browser's FormData requires. */
function toPickedImage(file: File): PickedImage {
  return Object.assign(file, { uri: URL.createObjectURL(file) });
}

export const previewImagePicker: ImagePicker = {
  pickImages: maxCount =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: maxCount > 1,
      });
      input.addEventListener('change', () => resolve(Array.from(input.files ?? [], toPickedImage).slice(0, maxCount)));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),
};
