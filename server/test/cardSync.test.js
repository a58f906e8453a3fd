import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { getErrorSummary, sendConcurrently } from './support/apiClient.js';
import { it } from './support/fixtures.js';
import { UPLOAD_MEDIA } from './support/mediaFiles.js';

const [id, secondId, thirdId] = ['1', '2', '3'].map(
  digit => `00000000-0000-4000-8000-00000000000${digit}`,
);

function getIds(page) {
  return page.cards.map(card => card.id);
}

describe('GET /cards', () => {
  it("returns an account's answer with its question", async ({ parent }) => {
    const card = await parent.createCard({
      questionId: id,
      age: 8,
      language: 'de',
    });

    expect(await parent.listCards()).toMatchObject({
      cards: [
        {
          ...card,
          question: {
            id,
            text: 'How do magnets work?',
            ageAtAsk: 8,
            language: 'de',
          },
        },
      ],
    });
  });

  it.for(['cursor=1', `cursor=99999999999999999_${id}`, 'limit=0', 'ids=1'])(
    'rejects the query %s',
    async (query, { parent }) => {
      expect(await parent.listCards(query)).toHaveProperty(
        'error.code',
        'invalid_request',
      );
    },
  );

  describe('with three cards, two of the same time', () => {
    it.beforeEach(async ({ parent }) => {
      await parent.uploadCard({
        id: secondId,
        createdAt: '2026-01-01T00:00:00Z',
      });
      await parent.uploadCard({ id, createdAt: '2026-01-02T00:00:00Z' });
      await parent.uploadCard({
        id: thirdId,
        createdAt: '2026-01-01T00:00:00Z',
      });
    });

    it('lists the newest first', async ({ parent }) => {
      expect(getIds(await parent.listCards())).toEqual([id, thirdId, secondId]);
    });

    it('returns each card on exactly one page', async ({ parent }) => {
      const firstPage = await parent.listCards('limit=2');
      const lastPage = await parent.listCards(
        `limit=2&cursor=${firstPage.nextCursor}`,
      );

      expect([getIds(firstPage), getIds(lastPage)]).toEqual([
        [id, thirdId],
        [secondId],
      ]);
    });

    it('has no cursor on a full last page', async ({ parent }) => {
      expect(await parent.listCards('limit=3')).toHaveProperty(
        'nextCursor',
        null,
      );
    });

    it.for([',', '%2C'])(
      'filters by ids separated by %s',
      async (separator, { parent }) => {
        const page = await parent.listCards(`ids=${secondId}${separator}${id}`);

        expect(getIds(page)).toEqual([id, secondId]);
      },
    );

    it('filters by a single id', async ({ parent }) => {
      expect(getIds(await parent.listCards(`ids=${secondId}`))).toEqual([
        secondId,
      ]);
    });
  });
});

describe('DELETE /cards/:id', () => {
  it('moves the id to deletedCardIds', async ({ parent }) => {
    await parent.uploadCard({ id });
    await parent.uploadCard({ id: secondId });

    await parent.deleteCard(id);

    expect(await parent.listCardIds()).toEqual({
      cardIds: [secondId],
      deletedCardIds: [id],
    });
  });

  it('leaves only a tombstone', async ({ parent, database }) => {
    await parent.uploadCard({ id, ...UPLOAD_MEDIA });
    expect(await database.findTablesContaining(id)).toEqual(['cards', 'media']);

    await parent.deleteCard(id);

    expect(await database.findTablesContaining(id)).toEqual([
      'card_tombstones',
    ]);
  });

  it('erases a guest card that was not yet uploaded', async ({
    guest,
    parent,
    database,
  }) => {
    const card = await guest.createCard();

    await parent.deleteCard(card.id);

    expect(await database.findTablesContaining(card.id)).toEqual([
      'card_tombstones',
    ]);
  });

  it('is idempotent', async ({ parent }) => {
    await parent.deleteCard(id);

    expect(await parent.deleteCard(id)).toHaveProperty('status', 204);
  });

  it('refunds no quota', async ({ parent }) => {
    const card = await parent.createCard();

    await parent.deleteCard(card.id);

    expect(await parent.getQuota()).toEqual({ limit: 5, remaining: 4 });
  });

  it('wins over a later upload', async ({ parent }) => {
    await parent.deleteCard(id);

    expect(getErrorSummary(await parent.uploadCard({ id }))).toBe(
      '410 card_deleted',
    );
  });

  it('wins over a concurrent upload', async ({ parent }) => {
    await sendConcurrently(30, () => {
      const cardId = randomUUID();
      return Promise.all([
        parent.uploadCard({ id: cardId }),
        parent.deleteCard(cardId),
      ]);
    });

    expect(await parent.listCardIds()).toHaveProperty('cardIds', []);
  });
});

describe("another account's card", () => {
  it.beforeEach(async ({ otherParent }) => {
    await otherParent.uploadCard({ id, ...UPLOAD_MEDIA });
  });

  it('is not listed', async ({ parent }) => {
    expect(await parent.listCardIds()).toEqual({
      cardIds: [],
      deletedCardIds: [],
    });
  });

  it('cannot be read by id', async ({ parent }) => {
    expect(getIds(await parent.listCards(`ids=${id}`))).toEqual([]);
  });

  it('has media that cannot be read', async ({ parent, otherParent }) => {
    const { cards } = await otherParent.listCards();

    expect(getErrorSummary(await parent.getMedia(cards[0].imageUrl))).toBe(
      '404 not_found',
    );
  });

  it('cannot be overwritten', async ({ parent, otherParent }) => {
    const response = await parent.uploadCard({ id, title: 'Replaced' });

    expect(getErrorSummary(response)).toBe('409 card_conflict');
    expect(await otherParent.listCards()).toMatchObject({
      cards: [{ title: 'Magnets' }],
    });
  });

  it('cannot be deleted', async ({ parent, otherParent }) => {
    await parent.deleteCard(id);

    expect(await otherParent.listCardIds()).toEqual({
      cardIds: [id],
      deletedCardIds: [],
    });
  });

  it('cannot be blocked by a tombstone', async ({ parent, otherParent }) => {
    await parent.deleteCard(secondId);

    expect(await otherParent.uploadCard({ id: secondId })).toHaveProperty(
      'status',
      200,
    );
  });
});
