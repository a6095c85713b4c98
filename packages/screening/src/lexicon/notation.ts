function parts(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter((part) => part !== '');
}

/** The entries of a word file, which semicolons or line ends part. */
export function linesOf(text: string): string[] {
  return parts(text, /[;\n]/);
}

/** The names of an entry or a word list, which commas or line ends part. */
export function namesOf(text: string): string[] {
  return parts(text, /[,\n]/);
}
