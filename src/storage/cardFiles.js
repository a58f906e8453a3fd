// iOS chooses the audio decoder by file extension.
function getMediaExtension(mediaKind, contentType) {
  if (mediaKind === 'image') {
    return 'jpg';
  }
  return contentType?.includes('wav') ? 'wav' : 'mp3';
}

export function getMediaFileName(cardId, mediaKind, contentType) {
  return `${cardId}.${mediaKind}.${getMediaExtension(mediaKind, contentType)}`;
}

export function getDownloadFileName(cardId, mediaKind) {
  return `${cardId}.${mediaKind}.download`;
}

/** Every file of a card, coloring files included, is named `<cardId>.*`. */
export function parseCardId(fileName) {
  return fileName.split('.')[0];
}

export async function deleteCardFiles(fileStorage, cardIds) {
  const cardIdSet = new Set(cardIds);
  for (const fileName of await fileStorage.listFileNames()) {
    if (cardIdSet.has(parseCardId(fileName))) {
      await fileStorage.deleteFile(fileName);
    }
  }
}

/** Resolves with undefined when fileName is null or the file is missing. */
export async function readMediaBase64(fileStorage, fileName) {
  if (fileName === null || !(await fileStorage.hasFile(fileName))) {
    return undefined;
  }
  return fileStorage.readFile(fileName, 'base64');
}
