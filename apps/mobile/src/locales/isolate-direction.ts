/** Hebrew, Arabic and their neighbours, and the marks that turn any text around. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202b\u202e]/;

const LEFT_TO_RIGHT_MARK = '\u200e';
const [START_ISOLATE, END_ISOLATE] = ['\u2068', '\u2069'];

/** Keeps a right-to-left name from reordering the sentence around it. */
export function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT.test(text)
    ? LEFT_TO_RIGHT_MARK + START_ISOLATE + text + END_ISOLATE
    : text;
}
