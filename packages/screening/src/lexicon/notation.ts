function parts(text: string, separator: string): string[] {
  const found: string[] = [];
  for (const part of text.replaceAll('\n', separator).split(separator)) {
    const trimmed = part.trim();
    if (trimmed !== '') found.push(trimmed);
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
