import { toFormPhotos } from './formPhotos';

describe('toFormPhotos', () => {
  it('previews a saved photo with its thumbnail', () => {
    const formPhotos = toFormPhotos({ photos: ['a.jpg', 'b.jpg'], photoThumbnails: ['a.webp', 'b.webp'] });

    expect(formPhotos).toMatchObject([
      { url: 'a.jpg', previewUrl: 'a.webp' },
      { url: 'b.jpg', previewUrl: 'b.webp' },
    ]);
  });
});
