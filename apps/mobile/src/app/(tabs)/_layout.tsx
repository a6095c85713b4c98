import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '../../components/shell/tab-bar';
import { useSettingsStore } from '../../store/settings-store';

export default function TabsLayout() {
  const isOnboarded = useSettingsStore((settings) => settings.onboarded);
  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
