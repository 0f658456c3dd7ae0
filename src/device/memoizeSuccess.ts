/** Returns a function that runs `task` once and shares its result. A rejection allows a new run. */
export function memoizeSuccess<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | null = null;
  return () => {
    result ??= task().catch((error: unknown) => {
      result = null;
      throw error;
    });
    return result;
  };
}
