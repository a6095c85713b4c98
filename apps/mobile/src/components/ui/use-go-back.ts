import { router, useNavigation } from 'expo-router';

/** Leaves this screen once however often it is called, and for Home when a link opened it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
