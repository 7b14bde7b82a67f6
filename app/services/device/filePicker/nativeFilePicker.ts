import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';

import type { FilePicker } from './filePicker';

/** Android's providers label a CSV file from a mail or a chat as plain text or as an Excel file. */
const SPREADSHEET_TYPES = [types.xlsx, types.csv, types.plainText, types.xls].flat();

export const nativeFilePicker: FilePicker = {
  async pickSpreadsheet() {
    try {
      const [{ uri, name, type }] = await pick({ mode: 'import', type: SPREADSHEET_TYPES });
      // React Native on Android refuses a file part without a type.
      return { uri, name: name ?? 'items', type: type ?? 'application/octet-stream' };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
