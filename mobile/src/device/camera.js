import { Camera } from 'expo-camera';
import { PHOTO, shrinkImage } from './images.js';

/** What the camera sees. It has no height of its own: give it `flex: 1` in a sized parent. */
export { CameraView as Viewfinder } from 'expo-camera';

/** Asks if need be, and says whether the camera may be used. */
export const askForCamera = async () => (await Camera.requestCameraPermissionsAsync()).granted;

/** Takes a photo with a mounted `Viewfinder` and gives `{uri, type}` for `queueMedia`. */
export async function takePhoto(viewfinder) {
  const { uri } = await viewfinder.takePictureAsync({ quality: 0.9 });
  return shrinkImage(uri, PHOTO);
}
