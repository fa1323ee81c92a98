/** Whether `text` contains `searchText`, ignoring letter case, accents and separators. */
export function matchesSearch(text: string, searchText: string): boolean {
  return normalizeText(text).includes(normalizeText(searchText));
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s/_-]/g, '')
    .toLowerCase();
}
