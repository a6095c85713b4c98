import { useCallback, useEffect } from 'react';
import { useServices } from '../../services/services';
import { expireSession, useAccountStore } from '../../store/account-store';
import { useMemberStore } from '../../store/member-store';
import { sendWaitingVotes } from '../../store/roadmap-store';
import { syncNow } from '../../store/sync-store';
import { useForeground } from '../ui/use-foreground';
import { HeldAllergyDialog } from './held-allergy-dialog';
import { useElapsed } from './use-elapsed';

const START_UP_MS = 500;

/** Waits for the first screen to be drawn, so that loading Firebase never delays it. */
export function BackgroundSync() {
  const hasStarted = useElapsed(START_UP_MS);
  return (
    <>
      {hasStarted && <SyncTriggers />}
      <HeldAllergyDialog />
    </>
  );
}

/** Syncs now, at sign-in, after an edit, and when the app or the network comes back. */
function SyncTriggers() {
  const services = useServices();
  const { auth, network } = services;
  const uid = useAccountStore(({ user }) => user?.uid);

  // Made anew at each sign-in, which runs it again.
  const catchUp = useCallback(() => {
    if (uid !== undefined) void syncNow(services);
    void sendWaitingVotes(services.functions);
  }, [services, uid]);
  useForeground(catchUp);
  useEffect(() => network.onReconnect(catchUp), [network, catchUp]);

  useEffect(
    () =>
      useMemberStore.subscribe(({ editCount }, before) => {
        if (editCount !== before.editCount) void syncNow(services);
      }),
    [services],
  );

  useEffect(() => {
    if (uid === undefined) return;
    return auth.onSignedOut(() => void expireSession(auth));
  }, [auth, uid]);

  return null;
}
