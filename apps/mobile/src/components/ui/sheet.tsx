import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, RADII } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Tappable } from './tappable';
import { useMotion } from './use-motion';

const PAGE_LEFT_IN_VIEW = 56;
/** The library names its own views, which hides their content from a screen reader. */
const UNSPOKEN = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A swipe-to-dismiss sheet, as tall as its content. It shows for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const sheet = useRef<BottomSheet>(null);
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const hasMotion = useMotion();
  const close = () => (hasMotion ? sheet.current?.close() : onClose());

  return (
    <Overlay label={title} onClose={close}>
      <BottomSheet
        ref={sheet}
        enablePanDownToClose
        {...UNSPOKEN}
        animateOnMount={hasMotion}
        topInset={top + PAGE_LEFT_IN_VIEW}
        backdropComponent={Backdrop}
        backgroundComponent={null}
        handleComponent={Handle}
        onClose={onClose}
        style={{
          marginHorizontal: Math.max(0, (width - CONTENT_WIDTH) / 2),
          backgroundColor: usePalette().raised,
          borderTopLeftRadius: RADII.banner,
          borderTopRightRadius: RADII.banner,
        }}
      >
        <BottomSheetScrollView>
          <View className="gap-4 px-5" style={{ paddingBottom: bottom + 20 }}>
            <View className="flex-row items-center gap-3">
              <AppText role="heading" variant="heading" className="flex-1">
                {title}
              </AppText>
              <IconButton icon={X} label={t('common.close')} onPress={close} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

/** Its own tap would let a double tap open the sheet and close it again. */
function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const sheet = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      {...UNSPOKEN}
    >
      <Tappable
        label={t('common.dismiss')}
        onPress={() => sheet.close()}
        className="flex-1"
      />
    </BottomSheetBackdrop>
  );
}

function Handle() {
  return (
    <View testID="sheet-handle" className="items-center pb-2 pt-3">
      <View className="h-1.5 w-10 rounded-full bg-divider" />
    </View>
  );
}
