import type { MediaStore } from '@meercart/mobile/src/services/media-store';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const SCHEME = 'label-photo:';

const folder = () => new Directory(Paths.document, 'label-photos');
// An update moves the document directory on iOS, so a saved URI holds the file's name alone.
const fileAt = (uri: string) => new File(folder(), uri.replace(SCHEME, ''));

export const mediaStore: MediaStore = {
  async save(pickedUri) {
    const picked = new File(pickedUri);
    const uri = SCHEME + randomUUID() + picked.extension;
    folder().create({ idempotent: true });
    await picked.copy(fileAt(uri));
    return uri;
  },
  resolve(uri) {
    const file = fileAt(uri);
    return Promise.resolve(file.exists ? file.uri : null);
  },
  remove: (uri) => Promise.resolve(fileAt(uri)).then(erase),
  removeAll: () => Promise.resolve(folder()).then(erase),
};

function erase(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
