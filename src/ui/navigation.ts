import { router, useNavigation, useRoute } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useCallback } from 'react';

/**
 * Returns a function that removes the calling screen from the stack. Unlike `router.back`, a
 * repeated or late call removes no other screen.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  return useCallback(() => {
    const stack = navigation.getState();
    // A screen that a link opened may have no screen beneath it.
    if (stack?.routes[0]?.key === routeKey) router.replace('/');
    else navigation.dispatch({ ...StackActions.pop(), source: routeKey, target: stack?.key });
  }, [navigation, routeKey]);
}

/** Shows a tab and closes the screens above it, in one action that a discard guard can prevent. */
export function showTab(path: '/' | '/recents' | '/rules'): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
