/** Works a value out the first time that its key is asked for, and keeps it as long as the key lives. */
export function remembered<Key extends object, Value>(
  workOut: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) {
      value = workOut(key);
      values.set(key, value);
    }
    return value;
  };
}
