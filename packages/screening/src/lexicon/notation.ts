function parts(text: string, separator: string): string[] {
  const oneLine = text.includes('\n') ? text.replaceAll('\n', separator) : text;
  if (!oneLine.includes(separator)) {
    const whole = oneLine.trim();
    return whole === '' ? [] : [whole];
  }
  const found: string[] = [];
  for (let start = 0; start < oneLine.length;) {
    const next = oneLine.indexOf(separator, start);
    const end = next < 0 ? oneLine.length : next;
    const part = oneLine.slice(start, end).trim();
    if (part !== '') found.push(part);
    start = end + 1;
  }
  return found;
}

/** The entries of a word file, which semicolons or line ends part. */
export function linesOf(text: string): string[] {
  return parts(text, ';');
}

/** The names of an entry or a word list, which commas or line ends part. */
export function namesOf(text: string): string[] {
  return parts(text, ',');
}
