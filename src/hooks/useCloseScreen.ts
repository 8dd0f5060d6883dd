import { router, useNavigation } from 'expo-router';

/** Returns a function that leaves the current screen once, however often it is called. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
