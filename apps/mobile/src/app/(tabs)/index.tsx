import { Redirect } from 'expo-router';
import { HomeScreen } from '../../components/home/home-screen';
import { useSettingsStore } from '../../store/settings-store';

export default function HomeRoute() {
  const isOnboarded = useSettingsStore((settings) => settings.onboarded);
  return isOnboarded ? <HomeScreen /> : <Redirect href="/onboarding" />;
}
