import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import sharp from 'sharp';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { rescuePickedPhotos } from '@/services/photos/pick';
import { editObservation, saveObservation } from '@/services/sync/drafts';
import { newId } from '@/utils/ids';

import { teachersPhone } from '../../services/sync/phone';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

/** Shrinking lasts until this settles. */
let shrinking: Promise<unknown> | undefined;

/** The library offers pictures of these sizes. Answers the resizes that were asked for. */
function offer(...sizes: string[]) {
  const resizes = [];
  const assets = sizes.map(size => {
    const file = new File(Paths.cache, `original ${size}`);
    file.create({ overwrite: true });
    file.write(size);
    return { uri: file.uri };
  });
  jest.mocked(picker.launchImageLibraryAsync).mockResolvedValue({ assets } as never);
  jest.mocked(ImageManipulator.manipulate).mockImplementation((uri: string) => {
    const [width, height] = new File(uri).textSync().split('x').map(Number);
    const saveAsync = async () => {
      await shrinking;
      const file = new File(Paths.cache, 'shrunk.jpg');
      file.create({ overwrite: true });
      const picture = { width: 4, height: 3, channels: 3 as const, background: 'green' };
      file.write(new Uint8Array(await sharp({ create: picture }).jpeg().toBuffer()));
      return file;
    };
    const context = {
      release() {},
      resize: to => resizes.push(to) && context,
      renderAsync: async () =>
        width
          ? { width, height, saveAsync, release() {} }
          : Promise.reject(new Error('Not an image')),
    };
    return context as never;
  });
  return resizes;
}

const Form = ({ onChange }) => {
  const [photos, setPhotos] = useState([]);
  return (
    <PhotoStrip
      photos={photos}
      onChange={next => [setPhotos, onChange].forEach(tell => tell(next))}
    />
  );
};

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('photos are shrunk on their longest side and never enlarged, and a bad file loses no other', async () => {
  const resizes = offer('4000x3000', 'broken', '3000x4000', '1600x900');
  const onChange = jest.fn();
  render(<Form onChange={onChange} />);

  press('Add photo');

  await screen.findByText(/could not be opened as a photo/);
  await waitFor(() => expect(resizes).toEqual([{ width: 1600 }, { height: 1600 }]));
  expect(onChange).toHaveBeenLastCalledWith(Array(3).fill(expect.stringMatching(/^local:/)));
  expect(new File(Paths.cache, 'original 4000x3000').exists).toBe(false);
});

test('no more photos are taken than there is room for', async () => {
  offer('10x10', '20x20');
  const onChange = jest.fn();
  render(<PhotoStrip photos={['/uploads/1']} max={2} onChange={onChange} />);

  press('Add photo');

  await screen.findByText('There was room for only 1 more.');
  expect(onChange).toHaveBeenCalledWith(['/uploads/1', expect.stringMatching(/^local:/)]);
});

test('a denied permission is explained, with a link to Settings', async () => {
  render(<PhotoStrip photos={[]} onChange={jest.fn()} />);

  press('Take photo');

  await screen.findByText(/needs permission to use the camera/);
  press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the viewer steps through the photos and removes the one shown', () => {
  const onChange = jest.fn();
  render(<PhotoStrip photos={['/uploads/1', '/uploads/2']} onChange={onChange} />);

  press('Photo 1 of 2');
  press('Next photo');
  press('Remove photo');

  expect(onChange).toHaveBeenCalledWith(['/uploads/1']);
});

test('an observation that is saved and left while its photos are being shrunk arrives with them', async () => {
  const { childId, principal } = await teachersPhone();
  const target = { kind: 'observation' as const, id: newId(), childId, label: '' };
  let finish;
  shrinking = new Promise(resolve => (finish = resolve));
  offer('4000x3000', '3000x4000');
  const { unmount } = render(
    <Form onChange={photoUrls => editObservation(target, { text: 'Den', photoUrls })} />
  );
  press('Add photo');
  await screen.findByLabelText('Photo 2 of 2');

  await saveObservation(target);
  unmount();
  finish();

  await waitFor(async () =>
    expect((await principal.api.getObservation(target)).photoUrls).toHaveLength(2)
  );
});

test('a photo that the camera took while Android ended the app is offered at the next start', async () => {
  offer('10x10');
  jest
    .mocked(picker.getPendingResultAsync)
    .mockResolvedValueOnce(await picker.launchImageLibraryAsync());
  await rescuePickedPhotos();
  render(<Form onChange={jest.fn()} />);

  press('Add last photo');

  await screen.findByLabelText('Photo 1 of 1');
  expect(screen.queryByLabelText('Add last photo')).toBeNull();
});
