import { useEffect } from 'react';
import { checkForHousehold } from '../../lib/household-check';
import { sampleProduct } from '../../lib/sample-product';
import { useHousehold } from '../../store/household-store';

/** After the first screen is drawn, and before the shopper has read it. */
const WARM_UP_DELAY_MS = 200;

/** A first check builds the lexicon. This one is thrown away, so that no verdict waits for that. */
export function EngineWarmUp() {
  useEffect(() => {
    const timer = setTimeout(() => {
      checkForHousehold(sampleProduct(new Date()), useHousehold.getState());
    }, WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return null;
}
