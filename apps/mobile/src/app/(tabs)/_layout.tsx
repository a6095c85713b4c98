import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '../../components/shell/tab-bar';
import { useMemberStore } from '../../store/member-store';
import { useSettingsStore } from '../../store/settings-store';

export default function TabsLayout() {
  const isOnboarded = useSettingsStore((settings) => settings.onboarded);
  const hasMembers = useMemberStore(({ members }) => members.length > 0);
  // With a member, Search may be how onboarding's first check is made, when the camera is refused.
  if (!isOnboarded && !hasMembers) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
