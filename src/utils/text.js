export function normalizeText(text) {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function countCodePoints(text) {
  return Array.from(text).length;
}
