import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const PHOTO = { longSide: 1600, format: SaveFormat.JPEG };
/** A logo or a signature: small, and PNG so that a clear background stays clear. */
export const ARTWORK = { longSide: 512, format: SaveFormat.PNG };

/** Gives `{uri, type}` for `queueMedia`, no longer than the kind's `longSide` and never enlarged. */
export async function shrinkImage(uri, { longSide, format }) {
  const context = ImageManipulator.manipulate(uri);
  // Only the decoded image knows its size: a camera reports it before or after rotation, by maker.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > longSide) {
    context.resize(width >= height ? { width: longSide } : { height: longSide });
  }
  const shrunk = await context.renderAsync();
  const saved = await shrunk.saveAsync({ format, compress: 0.7 });
  // Twelve full-size bitmaps left to the garbage collector would exhaust a cheap phone.
  for (const held of [original, shrunk, context]) held.release();
  return { uri: saved.uri, type: `image/${format}` };
}
