/** Runs in the page. Names each control that is pushed off the screen, and each everyday word that is split. */
export function whatDoesNotFit(): (string | null)[] {
  const misfits = [...document.querySelectorAll('[aria-label]')]
    .filter(
      (control) => control.getBoundingClientRect().right > screen.width + 1,
    )
    .map((control) => control.ariaLabel);

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const text = texts.currentNode as Text;
    for (const { 0: word, index } of text.data.matchAll(
      /(?<=^|\s)[a-z]{2,14}\b/gi,
    )) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1) misfits.push(word);
    }
  }
  return misfits;
}
