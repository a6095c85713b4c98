import { z } from 'zod';

/** Features that the app does not have yet. An id is never reused, since votes are kept under it. */
export const ROADMAP_ITEMS = [
  'recall_alerts',
  'recipe_changes',
  'shopping_list',
  'offline_catalogue',
  'more_diets',
  'restaurant_menus',
] as const;
export type RoadmapItem = (typeof ROADMAP_ITEMS)[number];

export const voteRequestSchema = z.strictObject({
  installationId: z.uuid().toLowerCase(),
  /** Empty to read the counts without voting. */
  itemIds: z.array(z.enum(ROADMAP_ITEMS)).max(ROADMAP_ITEMS.length),
});
export type VoteRequest = z.infer<typeof voteRequestSchema>;

/** Its ids are plain strings, because the server may know items that an older app does not. */
export const voteResultSchema = z.object({
  counts: z.record(z.string(), z.int().nonnegative()),
  /** The items that this installation's vote is counted for. */
  countedIds: z.array(z.string()),
});
export type VoteResult = z.infer<typeof voteResultSchema>;
