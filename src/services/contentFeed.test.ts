import fc from 'fast-check';
import { createContentFields } from '../../dev/fake-server/fixtures/content';
import type { Content, ContentPage } from '../api/endpoints/content';
import {
  FULL_RELOAD_INTERVAL_MS,
  updateContentFeed,
  type ContentFeed,
} from './contentFeed';

function createItem(id: string, title = id): Content {
  return { ...createContentFields(id, title), kind: 'concept', details: {} };
}

function createPage(fields: Partial<ContentPage> = {}): ContentPage {
  return {
    items: [],
    withdrawnIds: [],
    nextSince: 'new-cursor',
    nextPage: null,
    ...fields,
  };
}

const cachedFeed: ContentFeed = {
  items: [createItem('cached')],
  nextSince: 'cursor',
  reloadTime: 0,
};

describe('updateContentFeed', () => {
  it('requests only the changes after the cached cursor', async () => {
    const getPage = jest.fn().mockResolvedValue(createPage());

    const feed = await updateContentFeed(cachedFeed, getPage, 1);

    expect(getPage.mock.calls).toEqual([['cursor']]);
    expect(feed).toEqual({ ...cachedFeed, nextSince: 'new-cursor' });
  });

  it('sorts the newest item first', async () => {
    const newerItem = {
      ...createItem('newer'),
      publishedAt: '2027-02-01T00:00:00.000Z',
    };

    const feed = await updateContentFeed(
      cachedFeed,
      async () => createPage({ items: [newerItem] }),
      1,
    );

    expect(feed.items.map(item => item.id)).toEqual(['newer', 'cached']);
  });

  it.each([FULL_RELOAD_INTERVAL_MS, -FULL_RELOAD_INTERVAL_MS])(
    'reloads everything when the clock has moved by %i ms',
    async currentTime => {
      const getPage = jest.fn().mockResolvedValue(createPage());

      const feed = await updateContentFeed(cachedFeed, getPage, currentTime);

      expect(getPage).toHaveBeenCalledWith(null);
      expect(feed.items).toEqual([]);
    },
  );

  it('leaves the cached feed intact when a later page fails', async () => {
    const getPage = jest
      .fn()
      .mockResolvedValueOnce(
        createPage({ withdrawnIds: ['cached'], nextPage: 2 }),
      )
      .mockRejectedValueOnce(new Error('timeout'));

    await expect(updateContentFeed(cachedFeed, getPage, 1)).rejects.toThrow(
      'timeout',
    );
    expect(cachedFeed.items).toHaveLength(1);
  });

  it('matches the server after any sequence of changes and updates', async () => {
    const changeArbitrary = fc.record({
      id: fc.constantFrom('a', 'b', 'c'),
      title: fc.option(fc.string()),
      isFollowedByUpdate: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(changeArbitrary), async changes => {
        const expectedTitles = new Map<string, string>();
        const pages: ContentPage[] = [];
        const getPage = async (since: string | null) => {
          const index = Number(since);
          return pages[index]
            ? {
                ...pages[index],
                nextSince: String(index + 1),
                nextPage: index + 1 < pages.length ? 2 : null,
              }
            : createPage({ nextSince: since });
        };
        let feed: ContentFeed | undefined;
        for (const { id, title, isFollowedByUpdate } of changes) {
          if (title === null) {
            expectedTitles.delete(id);
            pages.push(createPage({ withdrawnIds: [id] }));
          } else {
            expectedTitles.set(id, title);
            pages.push(createPage({ items: [createItem(id, title)] }));
          }
          feed = isFollowedByUpdate
            ? await updateContentFeed(feed, getPage, 0)
            : feed;
        }

        const { items } = await updateContentFeed(feed, getPage, 0);

        expect(new Map(items.map(item => [item.id, item.title]))).toEqual(
          expectedTitles,
        );
      }),
      { seed: 6 },
    );
  });
});
