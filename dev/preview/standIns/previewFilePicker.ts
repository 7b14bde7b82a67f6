import type { FilePicker, PickedFile } from '../../../app/services/device/filePicker/filePicker';

declare global {
  interface FormData {
    append(name: string, file: PickedFile): void;
  }
}

/** The result is still the File, which the browser's FormData requires. */
function toPickedFile(file: File): PickedFile {
  return Object.assign(file, { uri: URL.createObjectURL(file) });
}

export function pickBrowserFiles(accept: string, maxCount: number): Promise<PickedFile[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple: maxCount > 1 });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [], toPickedFile).slice(0, maxCount)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const previewFilePicker: FilePicker = {
  async pickSpreadsheet() {
    const [file = null] = await pickBrowserFiles('.xlsx,.csv,.txt', 1);
    return file;
  },
};
