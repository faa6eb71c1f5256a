function isSameJson(left: unknown, right: unknown): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

/** Returns the entries of `nextFields` whose JSON values differ from those of `previousFields`. */
export function pickChangedFields<Fields extends object>(
  previousFields: Fields,
  nextFields: Partial<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(nextFields).filter(
    ([name, value]) => value !== undefined && !isSameJson(value, previousFields[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
