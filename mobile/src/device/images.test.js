import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { askForCamera, takePhoto } from './camera';
import { pickLogo } from './logoPicker';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
// A picture here is only its size, "4000x3000". Like the library, this one enlarges when asked to.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(uri) {
      let [width, height] = uri.split('x').map(Number);
      const release = () => {};
      return {
        release,
        resize(size) {
          const ratio = size.width ? size.width / width : size.height / height;
          [width, height] = [width * ratio, height * ratio];
        },
        async renderAsync() {
          if (!width) throw new Error('Could not decode');
          const saved = { uri: `${width}x${height}` };
          return { width, height, release, saveAsync: async () => saved };
        },
      };
    },
  },
}));

const picking = (uri) =>
  launchImageLibraryAsync.mockResolvedValue({ canceled: !uri, assets: uri && [{ uri }] });

test.each([
  ['4000x3000', '1600x1200'],
  ['3000x4000', '1200x1600'],
  ['640x480', '640x480'],
])('a photo of %s is kept as a JPEG of %s', async (taken, kept) => {
  const viewfinder = { takePictureAsync: async () => ({ uri: taken }) };
  expect(await takePhoto(viewfinder)).toEqual({ uri: kept, type: 'image/jpeg' });
});

test('a refused camera is reported as such', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await askForCamera()).toBe(false);
});

test('a logo becomes a small PNG, and backing out gives nothing', async () => {
  picking('2048x1024');
  expect(await pickLogo()).toEqual({ uri: '512x256', type: 'image/png' });
  picking(null);
  expect(await pickLogo()).toBeNull();
});

test('a file that is no picture gets a plain message', async () => {
  picking('notes.txt');
  await expect(pickLogo()).rejects.toThrow('Choose a JPEG or PNG');
});
