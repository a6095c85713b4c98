const WIDTH = 640;
const HEIGHT = 480;
const BAR_WIDTH = 4;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

/** EAN's space and bar widths for each digit. */
const DIGIT_WIDTHS = '3211 2221 2122 1411 1132 1231 1114 1312 1213 3112'.split(
  ' ',
);
/** An EAN-13's first digit is not drawn: it says which of the next six are mirrored. */
const MIRRORED =
  '000000 001011 001101 001110 010011 011001 011100 010101 010110 011010'.split(
    ' ',
  );

/** The widths of an EAN-8, UPC-A or EAN-13 symbol: a bar, a space, a bar and so on. */
function stripeWidths(code: string): number[] {
  const [first, ...drawn] = code.padStart(code.length === 8 ? 9 : 13, '0');
  const digits = drawn.map((digit, at) => {
    const widths = [...(DIGIT_WIDTHS[Number(digit)] ?? '')].map(Number);
    return MIRRORED[Number(first)]?.[at] === '1' ? widths.reverse() : widths;
  });
  const guard = (stripes: number) => Array<number>(stripes).fill(1);
  const right = digits.splice(digits.length / 2);
  return [guard(3), ...digits, guard(5), ...right, guard(3)].flat();
}

/** A one-frame Y4M video of a barcode, or of a blank wall, for Chromium's fake camera. */
export function barcodeVideo(code: string | null): Buffer {
  const stripes = code === null ? [] : stripeWidths(code);
  const row = Buffer.concat(
    stripes.map((width, at) =>
      Buffer.alloc(width * BAR_WIDTH, at % 2 ? WHITE : BLACK),
    ),
  );
  const luma = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  for (let y = HEIGHT / 4; y < (HEIGHT * 3) / 4; y += 1) {
    row.copy(luma, y * WIDTH + (WIDTH - row.length) / 2);
  }
  return Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    ),
    luma,
    Buffer.alloc(luma.length / 2, NO_COLOUR),
  ]);
}
