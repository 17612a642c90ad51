import { File, Paths } from 'expo-file-system';
import { filePart, keptFiles } from './keptFiles';

const BASE64 = 'cGhvdG8=';

test("a photo is copied into the member's own documents folder, where it outlives the cache", async () => {
  const photo = new File(Paths.cache, 'photo.jpg');
  photo.write('photo');
  await keptFiles.keep('asha', 'key-1', photo.uri);
  photo.delete();

  const part = await keptFiles.part('asha', 'key-1', 'image/jpeg');
  expect(part).toEqual({
    uri: new File(Paths.document, 'outbox/asha/key-1').uri,
    name: 'key-1',
    type: 'image/jpeg',
  });
  expect(await keptFiles.dataUri('asha', 'key-1', 'image/jpeg')).toBe(`data:image/jpeg;base64,${BASE64}`);
  await expect(keptFiles.part('imran', 'key-1', 'image/jpeg')).rejects.toMatchObject({ code: 'file_gone' });
});

test('a signature is kept from its data URI, and removing it twice is harmless', async () => {
  const signature = `data:image/png;base64,${BASE64}`;
  await keptFiles.keep('asha', 'key-2', signature);
  expect(await keptFiles.dataUri('asha', 'key-2', 'image/png')).toBe(signature);

  await keptFiles.remove('asha', 'key-2');
  await keptFiles.remove('asha', 'key-2');
  await expect(keptFiles.part('asha', 'key-2')).rejects.toMatchObject({ temporary: false });
});

test('a picked file always has the name and type that Android needs for an upload', async () => {
  expect(await filePart({ uri: 'file:///leads' })).toEqual({
    uri: 'file:///leads',
    name: 'file',
    type: 'application/octet-stream',
  });
});
