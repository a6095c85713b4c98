import TextRecognition from '@react-native-ml-kit/text-recognition';

/** Reads print on the device: a photo is never sent anywhere. */
export interface TextReader {
  /** Each printed line on a line, with a blank one between blocks. Rejects if the photo cannot be read. */
  read(photoUri: string): Promise<string>;
}

export const mlKitTextReader: TextReader = {
  async read(photoUri) {
    const { blocks } = await TextRecognition.recognize(photoUri);
    return blocks.map(({ text }) => text).join('\n\n');
  },
};
