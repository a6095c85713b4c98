import { Directory, Paths } from 'expo-file-system';

/** The picker leaves a copy of every photo in the cache, until the system needs the room. */
export function removePickedPhotos(): void {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  if (folder.exists) folder.delete();
}
