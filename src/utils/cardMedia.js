export const MEDIA_FIELDS = {
  image: { idField: 'imageMediaId', fileNameField: 'imageFileName' },
  audio: { idField: 'audioMediaId', fileNameField: 'audioFileName' },
};
const MEDIA_KINDS = Object.keys(MEDIA_FIELDS);

export function isMediaPending(card, mediaKind) {
  const { idField, fileNameField } = MEDIA_FIELDS[mediaKind];
  return card[idField] !== null && card[fileNameField] === null;
}

export function listPendingMediaKinds(card) {
  return MEDIA_KINDS.filter(mediaKind => isMediaPending(card, mediaKind));
}

// Records keep the id and not the URL, so that they survive a change of the
// server's address and the session token never goes to another host.
export function parseMediaIds({ imageUrl, audioUrl }) {
  return {
    imageMediaId: imageUrl?.split('/').pop() ?? null,
    audioMediaId: audioUrl?.split('/').pop() ?? null,
  };
}
