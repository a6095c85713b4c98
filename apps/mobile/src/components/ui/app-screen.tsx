import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TypingPage } from './typing-page';
import { useIsCramped } from './use-is-cramped';

/** Centres and caps a screen's content; a list takes it as its `contentContainerClassName`. */
export const CONTENT_COLUMN = 'w-full max-w-content self-center px-5';
const PAGE = `${CONTENT_COLUMN} grow gap-6 pb-6 pt-1`;

interface AppScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** The fixed bottom area, which holds the screen's one primary button. */
  footer?: ReactNode;
  /** Why that button's action failed. It heads the page, or stays by the button if that scrolls. */
  failure?: ReactNode;
  /** The children scroll by themselves, as a virtualised list does. */
  isList?: boolean;
  /** The tab bar below already clears the home bar. */
  isTab?: boolean;
  /** iOS scrolls a single-line field clear of the keyboard by itself, but not one of these. */
  hasMultilineField?: boolean;
}

export function AppScreen({
  children,
  header,
  footer,
  failure,
  isList = false,
  isTab = false,
  hasMultilineField = false,
}: AppScreenProps) {
  const { top, bottom } = useSafeAreaInsets();
  // In very large text a fixed footer would take half the screen.
  const footerScrolls = useIsCramped() && !isList;
  const fixedHeader = header && (
    <View className={`${CONTENT_COLUMN} py-3`}>{header}</View>
  );
  const fixedFooter = footer && !footerScrolls && (
    <View className={`${CONTENT_COLUMN} gap-2 pb-4 pt-3`}>{footer}</View>
  );
  const page = (
    <>
      {!footerScrolls && failure}
      {children}
      {footerScrolls && (
        <View className="mt-auto gap-2">
          {failure}
          {footer}
        </View>
      )}
    </>
  );
  return (
    <View
      className="flex-1 bg-canvas"
      style={{ paddingTop: top, paddingBottom: isTab ? 0 : bottom }}
    >
      {hasMultilineField ? (
        <>
          {fixedHeader}
          <TypingPage footer={fixedFooter}>
            <View className={PAGE}>{page}</View>
          </TypingPage>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          {fixedHeader}
          {isList ? (
            <View className="flex-1">{children}</View>
          ) : (
            <ScrollView
              // So that a keyboard can scroll a page that has no control in it.
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName={PAGE}
            >
              {page}
            </ScrollView>
          )}
          {fixedFooter}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}
