export function normalizeText(text) {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

export function countCodePoints(text) {
  return Array.from(text).length;
}
