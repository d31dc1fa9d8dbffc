/** Remembers what `work` made of each object for as long as that object lives. */
export function oncePer<Key extends object, Value>(work: (key: Key) => Value) {
  const made = new WeakMap<Key, Value>();
  return (key: Key) => {
    let value = made.get(key);
    if (value === undefined) made.set(key, (value = work(key)));
    return value;
  };
}
