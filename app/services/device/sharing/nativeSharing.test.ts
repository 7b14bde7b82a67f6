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
});
