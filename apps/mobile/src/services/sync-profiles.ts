import {
  MAX_MEMBERS,
  syncResultSchema,
  type MemberRecord,
  type SyncRequest,
} from '@meercart/shared';
import type { Services } from './services';

type SyncOutcome =
  | { outcome: 'merged'; updates: MemberRecord[] }
  | { outcome: 'expired' }
  | { outcome: 'unreachable' | 'tooLarge' };

export async function syncProfiles(
  { auth, functions }: Pick<Services, 'auth' | 'functions'>,
  uid: string,
  request: SyncRequest,
  signal: AbortSignal,
): Promise<SyncOutcome> {
  if (request.profiles.length > MAX_MEMBERS) return { outcome: 'tooLarge' };

  const token = await auth.idToken(uid);
  if (!token.ok) {
    const hasEnded = ['signedOut', 'disabled'].includes(token.failure);
    return { outcome: hasEnded ? 'expired' : 'unreachable' };
  }

  const reply = await functions.call('syncProfiles', {
    body: request,
    idToken: token.value,
    replySchema: syncResultSchema,
    signal,
  });
  if (reply.outcome === 'answered') return { outcome: 'merged', ...reply.data };
  if (reply.outcome === 'refused') {
    if (reply.code === 'unauthenticated') return { outcome: 'expired' };
    if (reply.code === 'too_large') return { outcome: 'tooLarge' };
  }
  return { outcome: 'unreachable' };
}
