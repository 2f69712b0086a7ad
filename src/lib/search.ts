function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ß', 'ss');
}

/** Spells "ä", "ö" and "ü" as German does without those keys: "ae", "oe" and "ue". */
function expandUmlauts(text: string): string {
  return text.replace(/[äöü]/gi, '$&e');
}

/** Whether `text` contains every word of `searchText`, ignoring case, accents and umlaut spelling. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeText(text);
  const expandedText = normalizeText(expandUmlauts(text));
  return searchText
    .split(/\s+/)
    .every(
      (word) =>
        normalizedText.includes(normalizeText(word)) ||
        expandedText.includes(normalizeText(expandUmlauts(word))),
    );
}
