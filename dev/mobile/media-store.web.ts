import type { MediaStore } from '@meercart/mobile/src/services/media-store';
import { randomUUID } from 'expo-crypto';
import { clear, createStore, del, get, set } from 'idb-keyval';

const photos = createStore('label-photos', 'photos');

/** A browser has no document directory, so the photos go in IndexedDB. */
export const mediaStore: MediaStore = {
  async save(pickedUri) {
    const uri = `label-photo:${randomUUID()}`;
    const picked = await fetch(pickedUri);
    await set(uri, await picked.blob(), photos);
    return uri;
  },
  async resolve(uri) {
    const photo = await get<Blob>(uri, photos);
    return photo ? URL.createObjectURL(photo) : null;
  },
  remove: (uri) => del(uri, photos),
  removeAll: () => clear(photos),
};
