/** Works out each key's value once, and keeps it for good. So the keys must be few, such as tables. */
export function memoized<Key, Value>(valueOf: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return key => {
    const value = values.get(key) ?? valueOf(key);
    values.set(key, value);
    return value;
  };
}
