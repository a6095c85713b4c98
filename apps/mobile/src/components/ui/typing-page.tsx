import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A line of text, so that the one below the caret shows too. */
const ROOM_BELOW_CARET = 24;

interface TypingPageProps {
  children: ReactNode;
  footer: ReactNode;
}

/** A scrolling page whose footer rides on the keyboard, with the caret kept above both. */
export function TypingPage({ children, footer }: TypingPageProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_BELOW_CARET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        {children}
      </KeyboardAwareScrollView>
      {/* The keyboard covers the home bar, which the screen already clears. */}
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          className="bg-canvas"
          onLayout={({ nativeEvent }) =>
            setFooterHeight(nativeEvent.layout.height)
          }
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}
