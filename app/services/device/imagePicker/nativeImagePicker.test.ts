import { launchImageLibrary } from 'react-native-image-picker';

import { nativeImagePicker } from './nativeImagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

describe('nativeImagePicker', () => {
  it('requests compressed images with an edge of at most 2048 pixels', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [] });

    await nativeImagePicker.pickImages(3);

    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ maxWidth: 2048, maxHeight: 2048, quality: 0.8 }),
    );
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
