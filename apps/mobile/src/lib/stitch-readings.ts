/** Fewer shared characters than this can be chance. */
const LEAST_OVERLAP = 6;
/** A photo's edge garbles the letters that it cuts through. */
const RAGGED_EDGE = 2;
/** A pack does not print a line this long twice. */
const UNMISTAKABLE_LINE = 20;

/**
 * Lays two readings of one label over each other, line by line: the halves of a curved pack, or
 * its top and bottom. Null if they do not clearly overlap.
 */
export function stitchReadings(one: string, other: string): string | null {
  const [lines, otherLines] = [linesOf(one), linesOf(other)];
  return stitch(lines, otherLines) ?? stitch(otherLines, lines);
}

function linesOf(reading: string): string[] {
  return reading
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

function stitch(lefts: string[], rights: string[]): string | null {
  const stitched: string[] = [];
  let [nextLeft, nextRight, matches] = [0, 0, 0];

  rights.forEach((right, rightAt) => {
    for (const [leftAt, left] of lefts.entries()) {
      const whole = leftAt < nextLeft ? null : overlay(left, right);
      if (whole === null) continue;
      stitched.push(
        ...inTurns(
          lefts.slice(nextLeft, leftAt),
          rights.slice(nextRight, rightAt),
        ),
        whole,
      );
      [nextLeft, nextRight, matches] = [leftAt + 1, rightAt + 1, matches + 1];
      return;
    }
  });
  stitched.push(...inTurns(lefts.slice(nextLeft), rights.slice(nextRight)));

  const areHalves =
    matches > Math.max(1, Math.min(lefts.length, rights.length) / 3);
  const shareALine = rights.some(
    (line) => line.length >= UNMISTAKABLE_LINE && lefts.includes(line),
  );
  return areHalves || shareALine ? stitched.join('\n') : null;
}

/** The whole line, if `right` starts inside `left` and agrees with it to the edge of either. */
function overlay(left: string, right: string): string | null {
  for (let ragged = 0; ragged <= RAGGED_EDGE; ragged += 1) {
    const sound = right.slice(ragged);
    const start = left.lastIndexOf(sound.slice(0, LEAST_OVERLAP));
    if (sound.length < LEAST_OVERLAP || start < ragged) continue;

    const rest = left.slice(start);
    if (rest.startsWith(sound)) return left;
    const goesOn = sound.length > rest.length + RAGGED_EDGE;
    if (sound.startsWith(goesOn ? rest.slice(0, -RAGGED_EDGE) : rest)) {
      return left.slice(0, start) + sound;
    }
  }
  return null;
}

/** Halves that were read too differently to match still belong side by side. */
function inTurns(lefts: string[], rights: string[]): string[] {
  return [
    ...lefts.flatMap((left, at) => [left, ...rights.slice(at, at + 1)]),
    ...rights.slice(lefts.length),
  ];
}
