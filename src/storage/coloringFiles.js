export function getLineArtFileName(cardId) {
  return `${cardId}.coloring-lines.png`;
}

/** An empty file that exists if the page was started without a picture. */
export function getBlankMarkerFileName(cardId) {
  return `${cardId}.coloring-blank`;
}

/** <Image> caches by URI, so each version of a drawing needs its own name. */
export function getRenderedFileName(cardId, lastOperationId) {
  return `${cardId}.coloring-${lastOperationId}.jpg`;
}
