export const PLACEHOLDERS = [
  'eta',
  'pickupPlace',
  'passengerName',
  'driverName',
  'vehicle',
] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];
export type PlaceholderValues = Partial<Record<Placeholder, string>>;

const BRACED = /\{\{[^{}]*\}\}|\{[^{}]*\}/g;

/** `{pickupPlace}`, `{ Pickup place }` and `{{pickup_place}}` are one placeholder. */
function placeholderNamed(braced: string): Placeholder | undefined {
  const name = braced.replace(/[{}\s_-]/g, '').toLowerCase();
  return PLACEHOLDERS.find(known => known.toLowerCase() === name);
}

export const unknownPlaceholders = (body: string): string[] =>
  (body.match(BRACED) ?? []).filter(braced => !placeholderNamed(braced));

export const placeholdersIn = (body: string): Placeholder[] =>
  (body.match(BRACED) ?? []).flatMap(braced => placeholderNamed(braced) ?? []);

/** A placeholder with no value stays in the text, for the driver to fill in. */
export const fillPlaceholders = (
  body: string,
  values: PlaceholderValues,
): string =>
  body.replace(BRACED, braced => {
    const name = placeholderNamed(braced);
    return name ? (values[name] ?? `{${name}}`) : braced;
  });
