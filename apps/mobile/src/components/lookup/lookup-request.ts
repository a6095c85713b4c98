import { useEffect, useState } from 'react';
import { checkParams, type CheckScope } from '../../lib/check-scope';

/** Held here and not in the address, so that no link or reload can spend a check. */
let requestedCode: string | undefined;

/** Notes that the shopper asked for this barcode, and gives its lookup's route. */
export function requestLookup(barcode: string, scope: CheckScope) {
  requestedCode = barcode;
  const params = { barcode, ...checkParams(scope) };
  return { pathname: '/lookup/[barcode]', params };
}

/** Whether a scan or a tap opened this screen. A request is good for one screen. */
export function useWasRequested(code: string): boolean {
  const [wasRequested] = useState(requestedCode === code);
  useEffect(withdrawRequest, []);
  return wasRequested;
}

function withdrawRequest(): void {
  requestedCode = undefined;
}
