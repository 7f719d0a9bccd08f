/** Folds case and accents, so that "Zürich" equals "zurich". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a predicate that is true for a text that contains every word of `query`, in any order. */
export function createQueryMatcher(query: string): (text: string) => boolean {
  const words = foldText(query).split(/[\s,]+/);
  return text => {
    const foldedText = foldText(text);
    return words.every(word => foldedText.includes(word));
  };
}
