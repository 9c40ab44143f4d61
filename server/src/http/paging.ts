import { z } from 'zod';

const MAX_PAGE_NUMBER = 100_000;

export interface Page<Item> {
  items: Item[];
  nextPage: number | null;
}

export interface RowRange {
  limit: number;
  offset: number;
}

/** The `page` query parameter. The first page is 1. */
export const pageNumberSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PAGE_NUMBER)
  .default(1);

/** Creates the `{items, nextPage}` response schema as the OpenAPI component `id`. */
export function createPageSchema<Item extends z.ZodType>(
  id: string,
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextPage: z.ZodNullable<z.ZodInt> }> {
  return z
    .object({ items: z.array(itemSchema), nextPage: z.int().nullable() })
    .meta({ id });
}

/** Includes one extra row, which shows whether a next page exists. */
export function getRowRange(pageNumber: number, pageSize: number): RowRange {
  return { limit: pageSize + 1, offset: (pageNumber - 1) * pageSize };
}

export async function loadPage<Item>(
  pageNumber: number,
  pageSize: number,
  loadItems: (range: RowRange) => Promise<Item[]>,
): Promise<Page<Item>> {
  const items = await loadItems(getRowRange(pageNumber, pageSize));
  return {
    items: items.slice(0, pageSize),
    nextPage: items.length > pageSize ? pageNumber + 1 : null,
  };
}
