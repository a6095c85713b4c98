import { z } from 'zod';
import { MAX_MEMBERS, profileSchema, type Profile } from './profile';

/** How many removals an account remembers one by one, and how many a request may carry. */
export const MAX_REMOVALS = 200;
/** Room for 50 members with 500 of the longest avoid terms each. */
export const MAX_SYNC_BYTES = 3_000_000;
export const TOO_MANY_MEMBERS = `An account holds at most ${MAX_MEMBERS} members.`;

export const removalSchema = z.strictObject({
  id: profileSchema.shape.id,
  /** Spelled out, so that a profile that has lost its fields never reads as a removal. */
  removed: z.literal(true),
  updatedAt: profileSchema.shape.updatedAt,
});
export type Removal = z.infer<typeof removalSchema>;

/** The latest word on one member. */
export type MemberRecord = Profile | Removal;

export function isRemoval(record: MemberRecord): record is Removal {
  return 'removed' in record;
}

export function isProfile(record: MemberRecord): record is Profile {
  return !isRemoval(record);
}

export const syncRequestSchema = z.strictObject({
  profiles: z
    .array(z.strictObject(profileSchema.shape))
    .max(MAX_MEMBERS, TOO_MANY_MEMBERS),
  removals: z.array(removalSchema).max(MAX_REMOVALS).default([]),
  /** The members that the account held after this phone's last sync. */
  syncedIds: z.array(profileSchema.shape.id).max(MAX_MEMBERS).default([]),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncResultSchema = z.object({
  /** The account's records that the request lacked or had another version of. */
  updates: z.array(z.union([profileSchema, removalSchema])),
});
export type SyncResult = z.infer<typeof syncResultSchema>;
