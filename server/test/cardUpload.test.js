import { describe, expect } from 'vitest';
import { getErrorSummary, sendConcurrently } from './support/apiClient.js';
import { it } from './support/fixtures.js';
import { createWav, UPLOAD_MEDIA } from './support/mediaFiles.js';
import { waitForIdleJobQueue } from './support/polling.js';
import { buildCardUpload } from './support/requestBodies.js';

describe('POST /cards', () => {
  it('stores a card without media as it was sent', async ({ parent }) => {
    const upload = buildCardUpload();

    await parent.uploadCard(upload);

    expect(await parent.listCards()).toHaveProperty('cards', [
      { ...upload, imageUrl: null, audioUrl: null },
    ]);
  });

  it('re-encodes the picture', async ({ parent }) => {
    const { body: card } = await parent.uploadCard(UPLOAD_MEDIA);

    expect(await parent.getMedia(card.imageUrl)).toMatchObject({
      status: 200,
      type: 'image/jpeg',
    });
  });

  it('keeps every byte of an audio file at the size limit', async ({
    parent,
  }) => {
    const audioBytes = createWav(12_000_000 - 44);
    const { body: card } = await parent.uploadCard({
      audioBase64: audioBytes.toString('base64'),
    });

    const response = await parent.getMedia(card.audioUrl);

    expect(audioBytes.equals(response.body)).toBe(true);
  });

  it('stores repeated and concurrent uploads once', async ({
    parent,
    database,
  }) => {
    const upload = buildCardUpload(UPLOAD_MEDIA);

    const responses = await sendConcurrently(3, () =>
      parent.uploadCard(upload),
    );

    const { cards } = await parent.listCards();
    expect(responses.map(response => [response.body])).toEqual([
      cards,
      cards,
      cards,
    ]);
    expect(await database.countRows('media')).toBe(2);
  });

  it.for([
    ['a blank question', { question: { text: ' ' } }, '400 question_empty'],
    [
      'audio as the picture',
      { imageBase64: UPLOAD_MEDIA.audioBase64 },
      '400 invalid_media',
    ],
    [
      'a picture as the audio',
      { audioBase64: UPLOAD_MEDIA.imageBase64 },
      '400 invalid_media',
    ],
    ['a picture that is not base64', { imageBase64: '!' }, '400 invalid_media'],
    [
      'a picture over 3 MB',
      { imageBase64: 'A'.repeat(4_000_004) },
      '400 invalid_request',
    ],
    [
      'a body over 20 MB',
      { audioBase64: 'A'.repeat(21_000_000) },
      '413 body_too_large',
    ],
    [
      'a leap second',
      { createdAt: '2016-12-31T23:59:60Z' },
      '400 invalid_request',
    ],
    [
      'the year 0',
      { question: { askedAt: '0000-01-01T00:00:00+01:00' } },
      '400 invalid_request',
    ],
  ])(
    'stores nothing, given %s',
    async ([, overrides, expectedError], { parent, database }) => {
      expect(getErrorSummary(await parent.uploadCard(overrides))).toBe(
        expectedError,
      );
      expect(await database.countRows('cards')).toBe(0);
    },
  );
});

describe('uploading a guest card that the server still holds', () => {
  it("keeps the server's text and media", async ({ guest, parent }) => {
    const card = await guest.createCard();

    const response = await parent.uploadCard({ id: card.id, ...UPLOAD_MEDIA });

    expect(response.body).toMatchObject(card);
  });

  it('makes its media private', async ({ guest, parent }) => {
    const card = await guest.createCard();

    await parent.uploadCard({ id: card.id });

    expect(getErrorSummary(await guest.getMedia(card.imageUrl))).toBe(
      '404 not_found',
    );
  });

  it('delivers a picture that was still pending', async ({
    guest,
    parent,
    fakeAiService,
  }) => {
    const resumeStage = fakeAiService.pauseStage('image');
    const card = await guest.createCard();

    await parent.uploadCard({ id: card.id });

    resumeStage();
    expect(await parent.waitForMedia(card.imageUrl)).toHaveProperty(
      'status',
      200,
    );
  });

  it('stores an uploaded file that the server lacks', async ({
    guest,
    parent,
    fakeAiService,
    database,
  }) => {
    fakeAiService.setStageBehavior('image', { outcome: 'refuse' });
    const { id } = await guest.createCard();
    await waitForIdleJobQueue(database);

    const { body: card } = await parent.uploadCard({ id, ...UPLOAD_MEDIA });

    expect(await parent.getMedia(card.imageUrl)).toHaveProperty('status', 200);
  });
});
