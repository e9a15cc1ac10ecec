export const PLACEHOLDERS = [
  'eta',
  'pickupPlace',
  'passengerName',
  'driverName',
  'vehicle',
] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

const BRACED = /\{[^{}]*\}/g;

function placeholderNamed(braced: string): Placeholder | undefined {
  const name = braced.slice(1, -1).trim().toLowerCase();
  return PLACEHOLDERS.find(known => known.toLowerCase() === name);
}

export const unknownPlaceholders = (body: string): string[] =>
  (body.match(BRACED) ?? []).filter(braced => !placeholderNamed(braced));

export const placeholdersIn = (body: string): Placeholder[] =>
  (body.match(BRACED) ?? []).flatMap(braced => placeholderNamed(braced) ?? []);

/** A placeholder with no value stays in the text, for the driver to fill in. */
export const fillPlaceholders = (
  body: string,
  values: Partial<Record<Placeholder, string>>,
): string =>
  body.replace(BRACED, braced => {
    const name = placeholderNamed(braced);
    return (name && values[name]) ?? braced;
  });
