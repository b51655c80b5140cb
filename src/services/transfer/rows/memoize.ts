/** A function that works each answer out once. */
export function memoize<Key, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const answers = new Map<Key, Value>();
  return key => {
    if (!answers.has(key)) {
      answers.set(key, compute(key));
    }
    return answers.get(key) as Value;
  };
}
