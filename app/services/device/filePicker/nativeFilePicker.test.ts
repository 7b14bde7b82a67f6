import { pick } from '@react-native-documents/picker';

import { nativeFilePicker } from './nativeFilePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

describe('nativeFilePicker', () => {
  it('gives a file without metadata the name and the type that an upload needs', async () => {
    pick.mockResolvedValue([{ uri: 'content://downloads/7', name: null, type: null }]);

    expect(await nativeFilePicker.pickSpreadsheet()).toEqual({
      uri: 'content://downloads/7',
      name: 'items',
      type: 'application/octet-stream',
    });
  });

  it('resolves to null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await nativeFilePicker.pickSpreadsheet()).toBeNull();
  });
});
