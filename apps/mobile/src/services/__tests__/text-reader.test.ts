const PHOTO = 'file:///cache/label.jpg';

function readerOver(nativeModule) {
  jest.resetModules();
  jest.requireActual('react-native').NativeModules.TextRecognition =
    nativeModule;
  return jest.requireActual('../text-reader').mlKitTextReader;
}

describe('the ML Kit text reader', () => {
  it('gives every block, a warning that follows the nutrition panel too', async () => {
    const blocks = [
      'Ingredients: oats,\nsugar.',
      'Energy 400 kcal',
      'Contains: oats.',
    ];
    const recognize = jest.fn(async () => ({
      blocks: blocks.map((text) => ({ text })),
    }));
    expect(await readerOver({ recognize }).read(PHOTO)).toBe(
      'Ingredients: oats,\nsugar.\n\nEnergy 400 kcal\n\nContains: oats.',
    );
    expect(recognize).toHaveBeenCalledWith(PHOTO, 'Latin');
  });

  it('gives an empty text for a photo with no print', async () => {
    const reader = readerOver({ recognize: async () => ({ blocks: [] }) });
    expect(await reader.read(PHOTO)).toBe('');
  });

  it('rejects when ML Kit fails', async () => {
    const reader = readerOver({
      recognize: () => Promise.reject(new Error('No image')),
    });
    await expect(reader.read(PHOTO)).rejects.toThrow('No image');
  });

  it('rejects, and does not throw, in a build without ML Kit', async () => {
    await expect(readerOver(undefined).read(PHOTO)).rejects.toThrow('linked');
  });
});
