function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares two JSON values of the same type by content, ignoring the order of object keys. */
export function areJsonValuesEqual(left: unknown, right: unknown): boolean {
  if (!isContainer(left) || !isContainer(right)) {
    return left === right;
  }
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every((key) => areJsonValuesEqual(left[key], right[key]))
  );
}
