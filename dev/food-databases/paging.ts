import { z } from 'zod';

export const countSchema = z.coerce.number().int().min(1);

/** Pages are numbered from 1. */
export const pageOf = <Item>(items: Item[], page: number, size: number) =>
  items.slice((page - 1) * size, page * size);
