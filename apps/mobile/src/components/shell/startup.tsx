import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { loadStores } from '../../store/load-stores';
import { FONTS } from '../../theme/tokens';
import { AppScreen } from '../ui/app-screen';
import { StorageUnavailable } from './storage-unavailable';

const FONT_FILES = {
  [FONTS.regular]: Figtree_400Regular,
  [FONTS.medium]: Figtree_500Medium,
  [FONTS.semibold]: Figtree_600SemiBold,
  [FONTS.bold]: Figtree_700Bold,
};

/** Holds the splash until the household is known, so that no screen judges without it. */
export function Startup({ children }: { children: ReactNode }) {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [stores, setStores] = useState<'opening' | 'open' | 'failed'>(
    'opening',
  );
  const isWaiting = stores === 'opening' || (!hasFonts && !fontError);

  const openStores = useCallback(
    () =>
      loadStores().then(
        () => setStores('open'),
        () => setStores('failed'),
      ),
    [],
  );
  useEffect(() => void openStores(), [openStores]);
  useEffect(() => {
    if (!isWaiting) hideSplash();
  }, [isWaiting]);

  if (isWaiting) return null;
  if (stores === 'open') return children;
  return (
    <AppScreen>
      <StorageUnavailable onRetry={openStores} />
    </AppScreen>
  );
}
