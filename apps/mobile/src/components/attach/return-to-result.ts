import { router } from 'expo-router';
import { resultRoute } from '../../lib/check-scope';

/** The Result that this screen was opened from goes on to show the given product. */
export function returnToResult(id: string): void {
  router.dismissTo(resultRoute(id));
}
