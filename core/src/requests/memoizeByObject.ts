/** Caches `compute` for each argument, by identity. An argument must never be mutated. */
export function memoizeByObject<Argument extends object>(
  compute: (argument: Argument) => string,
): (argument: Argument) => string {
  const results = new WeakMap<Argument, string>();
  return argument => {
    let result = results.get(argument);
    if (result === undefined) {
      result = compute(argument);
      results.set(argument, result);
    }
    return result;
  };
}
