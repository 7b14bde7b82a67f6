import { launchImageLibrary } from 'react-native-image-picker';

import { nativeImagePicker } from './nativeImagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

async function capturePickerOptions(maxCount = 1) {
  launchImageLibrary.mockResolvedValue({ assets: [] });
  await nativeImagePicker.pickImages(maxCount);
  return launchImageLibrary.mock.lastCall[0];
}

describe('nativeImagePicker', () => {
  it('limits the selection to maxCount', async () => {
    const { selectionLimit } = await capturePickerOptions(3);

    expect(selectionLimit).toBe(3);
  });

  it('requests a quality below 1, without which iOS returns HEIC', async () => {
    const { quality } = await capturePickerOptions();

    expect(quality).toBeLessThan(1);
  });

  it('limits both edges, because the library resizes nothing with only one limit', async () => {
    const { maxWidth, maxHeight } = await capturePickerOptions();

    expect(Math.min(maxWidth, maxHeight)).toBeGreaterThan(0);
  });

  it('drops the images beyond maxCount', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///1', fileName: '1.png', type: 'image/png' }, { uri: 'file:///2' }],
    });

    expect(await nativeImagePicker.pickImages(1)).toEqual([{ uri: 'file:///1', name: '1.png', type: 'image/png' }]);
  });

  it('resolves to no images when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await nativeImagePicker.pickImages(1)).toEqual([]);
  });

  it('rejects when the library reports an error', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

    await expect(nativeImagePicker.pickImages(1)).rejects.toThrow('errorCode permission');
  });
});
