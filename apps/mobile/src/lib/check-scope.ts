export interface CheckScope {
  /** No check was left, so the Result shows allergens and no verdict. */
  allergensOnly: boolean;
}

/** Each route of a check passes these on to the next. */
export function checkParams({ allergensOnly }: CheckScope) {
  return allergensOnly ? { allergensOnly: '1' } : {};
}

export function checkScopeIn(params: Record<string, unknown>): CheckScope {
  return { allergensOnly: params.allergensOnly === '1' };
}

export function resultRoute(id: string, scope?: CheckScope) {
  const params = { id, ...(scope && checkParams(scope)) };
  return { pathname: '/result/[id]', params };
}
