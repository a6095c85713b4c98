import { Directory, File, Paths } from 'expo-file-system';
import { mediaStore } from '../media-store';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

function pickedPhoto(content) {
  const file = new File(Paths.cache, `${content}.jpg`);
  file.write(content);
  return file;
}

const contentOf = async (uri) => new File(await mediaStore.resolve(uri)).text();

afterEach(() => jest.restoreAllMocks());

describe('the document directory’s MediaStore', () => {
  it('keeps a photo after the system has cleared the picker’s copy', async () => {
    const picked = pickedPhoto('oats');
    const uri = await mediaStore.save(picked.uri);
    picked.delete();
    expect(await mediaStore.resolve(uri)).toContain(Paths.document.uri);
    expect(await contentOf(uri)).toBe('oats');
  });

  it('finds a photo after an update has moved the directory', async () => {
    const uri = await mediaStore.save(pickedPhoto('rice').uri);
    const moved = new Directory(Paths.cache, 'after-update');
    const folder = new Directory(moved, 'label-photos');
    folder.create({ intermediates: true });
    await new File(await mediaStore.resolve(uri)).move(folder);
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
    expect(await contentOf(uri)).toBe('rice');
  });

  it('removes one photo or all, and minds neither being gone already', async () => {
    const first = await mediaStore.save(pickedPhoto('first').uri);
    const second = await mediaStore.save(pickedPhoto('second').uri);
    await mediaStore.remove(first);
    await mediaStore.remove(first);
    expect(await mediaStore.resolve(first)).toBeNull();
    expect(await contentOf(second)).toBe('second');

    await mediaStore.removeAll();
    await mediaStore.removeAll();
    expect(await mediaStore.resolve(second)).toBeNull();
  });

  it('rejects a photo that is no longer there', async () => {
    await expect(
      mediaStore.save(new File(Paths.cache, 'gone.jpg').uri),
    ).rejects.toThrow();
  });
});
