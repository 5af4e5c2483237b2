function selectFields(value: unknown, paths: string[][]): unknown {
  if (Array.isArray(value)) {
    // Google's JSON omits empty arrays.
    return value.length > 0
      ? value.map(item => selectFields(item, paths))
      : undefined;
  }
  if (
    typeof value !== 'object' ||
    value === null ||
    paths.some(path => path.length === 0)
  ) {
    return value;
  }
  const entries = Object.entries(value).flatMap(([key, child]) => {
    const childPaths = paths
      .filter(path => path[0] === key)
      .map(path => path.slice(1));
    return childPaths.length > 0
      ? [[key, selectFields(child, childPaths)] as const]
      : [];
  });
  return Object.fromEntries(entries);
}

/** Returns the parts of `body` that `fieldMask`, such as "places.id,places.rating", names. */
export function applyFieldMask(body: unknown, fieldMask: string): unknown {
  return selectFields(
    body,
    fieldMask.split(',').map(path => path.split('.')),
  );
}
