import { useAccountStore } from '../../store/account-store';
import { useSyncStore } from '../../store/sync-store';
import { JoinScreen } from './join-screen';
import { SignedInScreen } from './signed-in-screen';
import { SignedOutScreen } from './signed-out-screen';

export function AccountScreen() {
  const user = useAccountStore((account) => account.user);
  const sync = useSyncStore();
  if (!user) return <SignedOutScreen />;
  if (sync.state !== 'asking') return <SignedInScreen email={user.email} />;
  return (
    <JoinScreen email={user.email} accountProfiles={sync.accountProfiles} />
  );
}
