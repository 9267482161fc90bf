export function memoizeByText<Result>(
  compute: (source: string) => Result,
): (source: string) => Result {
  const results = new Map<string, Result>();
  return source => {
    const result = results.get(source) ?? compute(source);
    results.set(source, result);
    return result;
  };
}
