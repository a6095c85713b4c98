import { router } from 'expo-router';

/** The Result that this screen was opened from goes on to show the given product. */
export function returnToResult(id: string): void {
  router.dismissTo({ pathname: '/result/[id]', params: { id } });
}
