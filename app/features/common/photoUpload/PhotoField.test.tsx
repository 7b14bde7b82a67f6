import { act, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { buildPickedImages } from '../../../../test/fixtures/photos';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createProblemReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { Button } from '../../../ui/Button';
import { toFormPhotos, toPhotoUrls } from './formPhotos';
import { PhotoField } from './PhotoField';

function PhotoForm({ urls, onSave }) {
  const form = useForm({ defaultValues: { photos: toFormPhotos({ photos: urls }) } });
  return (
    <>
      <PhotoField control={form.control} name="photos" maxCount={3} />
      <Button label="Save" onPress={form.handleSubmit(({ photos }) => onSave(toPhotoUrls(photos)))} />
    </>
  );
}

/** Each upload stays pending until the test passes its entry of `uploads` to settleUpload. */
async function renderField({ urls = [], pickCount = 1 } = {}) {
  const uploads = [];
  mockApi.onPost('/media').reply(request => new Promise(respond => uploads.push({ request, respond })));
  const onSave = jest.fn();
  const pickImages = jest.fn(async () => buildPickedImages(pickCount));
  await renderScreen(() => <PhotoForm urls={urls} onSave={onSave} />, { services: { imagePicker: { pickImages } } });
  return { uploads, onSave, pickImages };
}

async function settleUpload(upload, reply) {
  upload.respond(reply);
  await advanceTime();
}

describe('PhotoField', () => {
  it('asks the picker for the remaining number of photos', async () => {
    const { pickImages } = await renderField({ urls: ['a.jpg'] });

    await pressControl('Add photo');

    expect(pickImages).toHaveBeenCalledWith(2);
  });

  it('has no add button at the limit', async () => {
    await renderField({ urls: ['a.jpg', 'b.jpg', 'c.jpg'] });

    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('reports a picker failure', async () => {
    const { pickImages } = await renderField();
    pickImages.mockRejectedValue(new Error('launchImageLibrary failed'));

    await pressControl('Add photo');

    expect(screen.getByText('Your photos could not be opened. Try again.')).toBeOnTheScreen();
  });

  it('shows the progress of an upload', async () => {
    const { uploads } = await renderField();
    await pressControl('Add photo');

    act(() => uploads[0].request.onUploadProgress({ progress: 0.4 }));

    expect(screen.getByRole('progressbar', { name: 'Uploading photo 1' })).toHaveAccessibilityValue({ now: 40 });
  });

  it('starts a third upload only when one of the first two has finished', async () => {
    const { uploads } = await renderField({ pickCount: 3 });
    await pressControl('Add photo');
    expect(uploads).toHaveLength(2);

    await settleUpload(uploads[0], [201, { url: 'a.jpg' }]);

    expect(uploads).toHaveLength(3);
  });

  it('preserves the picked order when uploads finish in reverse', async () => {
    const { uploads, onSave } = await renderField({ pickCount: 2 });
    await pressControl('Add photo');

    uploads[1].respond([201, { url: 'b.jpg' }]);
    await settleUpload(uploads[0], [201, { url: 'a.jpg' }]);
    await pressControl('Save');

    expect(onSave).toHaveBeenCalledWith(['a.jpg', 'b.jpg']);
  });

  it('blocks a submit during an upload', async () => {
    const { onSave } = await renderField();
    await pressControl('Add photo');

    await pressControl('Save');

    expect(screen.getByText('Wait until the photos have finished uploading.')).toBeOnTheScreen();
    expect(onSave).not.toHaveBeenCalled();
  });

  it('blocks a submit with the reason of a failed upload', async () => {
    const { uploads, onSave } = await renderField();
    await pressControl('Add photo');
    await settleUpload(uploads[0], createProblemReply(413, 'image_too_large'));

    await pressControl('Save');

    expect(screen.getByText(/This photo is too large/)).toBeOnTheScreen();
    expect(onSave).not.toHaveBeenCalled();
  });

  it('retries a failed upload and preserves the other photos', async () => {
    const { uploads, onSave } = await renderField({ urls: ['a.jpg'] });
    await pressControl('Add photo');
    await settleUpload(uploads[0], createProblemReply(503, 'service_unavailable'));

    await pressControl('Retry photo 2');
    await settleUpload(uploads[1], [201, { url: 'b.jpg' }]);
    await pressControl('Save');

    expect(onSave).toHaveBeenCalledWith(['a.jpg', 'b.jpg']);
  });

  it('aborts only the upload of a removed photo', async () => {
    const { uploads } = await renderField({ pickCount: 2 });
    await pressControl('Add photo');

    await pressControl('Remove photo 1');

    expect(uploads.map(({ request }) => request.signal.aborted)).toEqual([true, false]);
  });

  it('moves the chosen cover to the front', async () => {
    const { onSave } = await renderField({ urls: ['a.jpg', 'b.jpg', 'c.jpg'] });

    await pressControl('Make photo 3 the cover');
    await pressControl('Save');

    expect(onSave).toHaveBeenCalledWith(['c.jpg', 'a.jpg', 'b.jpg']);
  });
});
