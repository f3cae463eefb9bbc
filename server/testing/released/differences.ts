/** Each place where today's reply no longer says what the released one did. Added fields are fine. */
export function differences(released: unknown, today: unknown, path = ''): string[] {
  if (Array.isArray(released) && Array.isArray(today) && released.length !== today.length) {
    return [`${path}.length: ${released.length} -> ${today.length}`];
  }
  if (released instanceof Object && today instanceof Object) {
    const fields = new Map(Object.entries(today));
    return Object.entries(released).flatMap(([key, value]) =>
      differences(value, fields.get(key), `${path}.${key}`),
    );
  }
  return released === today
    ? []
    : [`${path}: ${JSON.stringify(released)} -> ${JSON.stringify(today)}`];
}
