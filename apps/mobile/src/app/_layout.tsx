import '../locales/i18n';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ResumeCapture } from '../components/capture/resume-capture';
import { PlanRefresh } from '../components/paywall/plan-refresh';
import { BackgroundSync } from '../components/account/background-sync';
import { AppFrame } from '../components/shell/app-frame';
import { AppStack } from '../components/shell/app-stack';
import { EngineWarmUp } from '../components/shell/engine-warm-up';
import { Startup } from '../components/shell/startup';
import { StorageNotices } from '../components/shell/storage-notices';

export { CrashScreen as ErrorBoundary } from '../components/shell/crash-screen';

void preventAutoHideAsync();

export default function RootLayout() {
  return (
    <AppFrame>
      <Startup>
        <AppStack />
        <StorageNotices />
        <EngineWarmUp />
        <BackgroundSync />
        <PlanRefresh />
        <ResumeCapture />
      </Startup>
    </AppFrame>
  );
}
