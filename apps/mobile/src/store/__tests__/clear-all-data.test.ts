import { File, Paths } from 'expo-file-system';
import { clearAllData } from '../clear-all-data';

it('Clear all data removes the picker’s own photos, with no MediaStore too', async () => {
  const picked = new File(Paths.cache, 'ImagePicker', 'label.jpg');
  picked.create({ intermediates: true });
  expect(picked.exists).toBe(true);

  await clearAllData({ auth: { signOut: async () => {} }, mediaStore: null });

  expect(picked.exists).toBe(false);
});
