import { router } from 'expo-router';

/** A screen that a link opened may have no screen beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Shows a tab, closing any screens that are stacked above the tabs. */
export function showTab(path: '/' | '/recents' | '/rules'): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}
