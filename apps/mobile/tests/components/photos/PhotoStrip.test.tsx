import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { PhotoStrip } from '@/components/photos/PhotoStrip';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

/** The library offers pictures of these sizes. Answers the resizes that were asked for. */
function offer(...sizes: string[]) {
  const resizes = [];
  const assets = sizes.map(uri => ({ uri }));
  jest.mocked(picker.launchImageLibraryAsync).mockResolvedValue({ assets } as never);
  jest.mocked(ImageManipulator.manipulate).mockImplementation((size: string) => {
    const [width, height] = size.split('x').map(Number);
    const saveAsync = async () => {
      const file = new File(Paths.cache, `${size}.jpg`);
      file.create();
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

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('photos are shrunk on their longest side and never enlarged, and a bad file loses no other', async () => {
  const resizes = offer('4000x3000', 'broken', '3000x4000', '1600x900');
  const onChange = jest.fn();
  render(<PhotoStrip photos={[]} onChange={onChange} />);

  press('Add photo');

  await screen.findByText(/could not be opened as a photo/);
  await waitFor(() =>
    expect(onChange).toHaveBeenCalledWith(Array(3).fill(expect.stringMatching(/^local:/)))
  );
  expect(resizes).toEqual([{ width: 1600 }, { height: 1600 }]);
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
