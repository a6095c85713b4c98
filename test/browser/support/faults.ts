/** Runs in the page. Makes one method of its storage throw, and returns a function that mends it. */
export function breakStorage(
  method: 'key' | 'getItem' | 'setItem' | 'removeItem',
) {
  const working = { [method]: Storage.prototype[method] };
  Storage.prototype[method] = () => {
    throw new Error('The storage refuses.');
  };
  return () => void Object.assign(Storage.prototype, working);
}

/** Runs in the page. Stands in for a bug in Household, where this member's initial is drawn. */
export function breakInitialOf(name: string) {
  const { toUpperCase } = String.prototype;
  String.prototype.toUpperCase = function (this: string) {
    if (String(this) === name) throw new Error('A bug.');
    return toUpperCase.call(this);
  };
}
