/** A copy of `object` with only the entries whose value passes `isKept`. */
export const filterValues = (object, isKept) =>
  Object.fromEntries(
    Object.entries(object).filter(([, value]) => isKept(value)),
  );
