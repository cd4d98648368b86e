import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Where the picker and the resizer leave a copy of every photo, identity cards included. */
const PHOTO_FOLDERS = ['ImagePicker', 'ImageManipulator'];

export async function forgetPhotos(): Promise<void> {
  for (const name of PHOTO_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  await Image.clearMemoryCache();
}
