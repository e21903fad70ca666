import { File } from 'expo-file-system';

import { Refusal } from '../utils/refusal';

/** Android's manipulator reports success when the disk filled up midway, so look for the end. */
export async function requireWholeJpeg(photo) {
  const file = new File(photo.uri);
  const [marker, code] = (await file.bytes()).subarray(-2);
  if (marker === 0xff && code === 0xd9) return photo;
  file.delete();
  throw new Refusal('errors.noSpace');
}
