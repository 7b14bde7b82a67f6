import Share from 'react-native-share';

import { nativeSharing } from './nativeSharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

describe('nativeSharing', () => {
  it('opens a share sheet that the user can cancel without an error', async () => {
    await nativeSharing.shareLink({ title: 'Jasmine House', url: 'https://example.com/1' });

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'https://example.com/1', failOnCancel: false }),
    );
  });

  it('passes a text file as a named data URL of its UTF-8 bytes', async () => {
    await nativeSharing.shareTextFile({ fileName: 'data.json', mimeType: 'application/json', text: '"ريم 🌸"' });

    expect(Share.open).toHaveBeenLastCalledWith(
      expect.objectContaining({
        urls: [`data:application/json;base64,${Buffer.from('"ريم 🌸"').toString('base64')}`],
        filenames: ['data.json'],
      }),
    );
  });
});
