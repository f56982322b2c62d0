const MAX_ENTRY_COUNT = 500;

/** Caches the recent results of a pure function. The cache is emptied when it is full. */
export function memoize<Arguments extends (string | number)[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const resultByKey = new Map<string, Result>();
  return (...args) => {
    const key = args.join('\n');
    if (resultByKey.size === MAX_ENTRY_COUNT) resultByKey.clear();
    const result = resultByKey.get(key) ?? compute(...args);
    resultByKey.set(key, result);
    return result;
  };
}
