import { ImageManipulator } from 'expo-image-manipulator';
import { uploadPhoto } from './photoUpload';

jest.mock('./apiClient');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Uploads a HEIC photo of the given size, with a stand-in for the native image module. */
async function uploadHeicPhoto(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///converted.${format}` });
  const release = jest.fn();
  const context = {
    resize: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync, release }),
    release,
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  const createJpegFormPart = jest.fn().mockResolvedValue('part');
  await uploadPhoto({ createJpegFormPart }, { uri: 'file:///photo.HEIC', visibility: 'public' });
  return { resize: context.resize, release, createJpegFormPart };
}

it('uploads a HEIC photo as JPEG, even when it needs no resizing', async () => {
  const { resize, createJpegFormPart } = await uploadHeicPhoto(800, 600);
  expect(resize).not.toHaveBeenCalled();
  expect(createJpegFormPart).toHaveBeenCalledWith('file:///converted.jpeg');
});

it('releases the native context and both bitmaps', async () => {
  const { release } = await uploadHeicPhoto(4032, 3024);
  expect(release).toHaveBeenCalledTimes(3);
});

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('shrinks the long edge of a %d×%d photo', async (width, height, expectedSize) => {
  const { resize } = await uploadHeicPhoto(width, height);
  expect(resize).toHaveBeenCalledWith(expectedSize);
});
