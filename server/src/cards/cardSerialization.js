function getMediaUrl(mediaId, publicBaseUrl) {
  return mediaId ? `${publicBaseUrl}/media/${mediaId}` : null;
}

export function serializeCard(card, publicBaseUrl) {
  return {
    id: card.id,
    ...card.cardText,
    imageUrl: getMediaUrl(card.imageMediaId, publicBaseUrl),
    audioUrl: getMediaUrl(card.audioMediaId, publicBaseUrl),
  };
}

export function serializeSyncedCard(card, publicBaseUrl) {
  return {
    ...serializeCard(card, publicBaseUrl),
    createdAt: card.createdAt,
    question: card.question,
  };
}
