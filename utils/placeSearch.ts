// Search over place names that tolerates the usual spelling variants.

// Doubled letters collapse because spellings vary: Luweero and Luwero, Ssembabule and Sembabule.
function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s-]/g, '').replace(/(.)\1/g, '$1');
}

/** Returns the names that contain `searchText`, those that start with it first. */
export function searchPlaceNames<Name extends string>(names: Name[], searchText: string): Name[] {
  const query = normalizeName(searchText);
  const findMatchIndex = (name: string) => normalizeName(name).indexOf(query);
  return [
    ...names.filter((name) => findMatchIndex(name) === 0),
    ...names.filter((name) => findMatchIndex(name) > 0),
  ];
}
