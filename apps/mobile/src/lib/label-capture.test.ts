import { expect, it } from 'vitest';
import { captureTargetIn, photoToKeep, readPhoto } from './label-capture';

it('keeps a scanned barcode in its one stored form', () => {
  expect(captureTargetIn({ barcode: '071234567898' }).barcode).toBe(
    '0071234567898',
  );
});

it.each(['212345003992', '071234567890', 'abc', [['1', '2']]])(
  'leaves out %j, which names no product',
  (barcode) => {
    expect(captureTargetIn({ barcode })).toEqual({ allergensOnly: false });
  },
);

it('tells a blank photo and a patchy one from one worth correcting', () => {
  const stateOf = (reading) => readPhoto('photo', reading).state;
  expect(stateOf(' \n')).toBe('blank');
  expect(stateOf('Oats, zqxv, salt.')).toBe('read');
  expect(stateOf('oats, zqxv, '.repeat(20))).toBe('patchy');
});

it('keeps the first photo that could be read', () => {
  const photos = [
    { uri: 'blurred', state: 'blank', text: '' },
    { uri: 'sharp', state: 'read', text: 'Oats' },
  ];
  expect(photoToKeep(photos)).toBe('sharp');
  expect(photoToKeep(photos.slice(0, 1))).toBe('blurred');
});
