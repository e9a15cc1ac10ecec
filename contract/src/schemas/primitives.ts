import * as z from 'zod';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const expecting = (message: string) => ({
  error: (issue: { input?: unknown }) =>
    issue.input === undefined ? 'Required' : message,
});

const anyText = z.string(expecting('Must be text'));

const storable = (schema: z.ZodString, max: number) =>
  schema
    .max(max, { error: `Use at most ${max} characters`, abort: true })
    .refine(
      value => !UNSTORABLE.test(value),
      'Holds a NUL or broken character',
    );

/** Text exactly as typed, for passwords and opaque tokens. */
export const verbatim = (max: number) => storable(anyText, max);

export const text = (max: number, whenBlank = 'Required') =>
  storable(anyText.trim(), max).min(1, whenBlank);

const bareName = (name: string) => name.replace(/[\s_-]/g, '').toLowerCase();

/** Unknown fields are ignored, but `driver_id` must not pass for "no driver". */
export const exactlyNamed = <Schema extends z.ZodObject>(schema: Schema) => {
  const names = new Map(
    Object.keys(schema.shape).map(name => [bareName(name), name]),
  );
  return z.preprocess((value: z.input<Schema>, context) => {
    const isObject = typeof value === 'object' && !Array.isArray(value);
    for (const sent in isObject ? value : {}) {
      const meant = names.get(bareName(sent)) ?? sent;
      if (meant === sent) continue;
      context.addIssue({
        code: 'custom',
        path: [sent],
        message: `Name it ${meant}`,
      });
    }
    return value;
  }, schema);
};

/** Missing, null and blank all mean "none". */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess(
      (value: z.input<Schema> | null) =>
        typeof value === 'string' && value.trim() === '' ? null : value,
      schema.nullable(),
    )
    .default(null);

const trimmed = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess(
    (value: z.input<Schema>) =>
      typeof value === 'string' ? value.trim() : value,
    schema,
  );

/** One of a few lower-case words, in any case. */
export const choice = <const Word extends string>(words: readonly Word[]) =>
  z.preprocess(
    (value: Word) =>
      typeof value === 'string' ? value.trim().toLowerCase() : value,
    z.enum(words, expecting(`Must be one of: ${words.join(', ')}`)),
  );

export const id = trimmed(z.guid(expecting('Must be a uuid')).toLowerCase());

export const email = trimmed(
  z
    .email(expecting('Enter an email address like you@company.com'))
    .max(254)
    .toLowerCase(),
);

export const webAddress = trimmed(
  z
    .url({ protocol: /^https?$/, error: 'Must be an http or https address' })
    .max(2000)
    .refine(value => !UNSTORABLE.test(value), 'Holds a NUL character'),
);

const hasStorableYear = (value: string) => value >= '1900' && value < '9000';
const YEAR_RANGE = 'Must lie between the years 1900 and 8999';

const OTHER_ISO_FORMS =
  /^(\S{10})[T ](\d\d:\d\d)(:[\d.]+)? ?(?:Z|([+-]\d\d)(?::?(\d\d))?)$/i;

/** Mends what databases and strftime write: a space for T, no seconds, -06 or -0600. */
function respellInstant(value: string): string {
  // The form that phones send, thousands at a time.
  if (
    typeof value !== 'string' ||
    (value[10] === 'T' && value.length === 24 && value[23] === 'Z')
  )
    return value;
  return value
    .trim()
    .replace(
      OTHER_ISO_FORMS,
      (_, day, time, seconds = ':00', hours, minutes = '00') =>
        `${day}T${time}${seconds}${hours ? `${hours}:${minutes}` : 'Z'}`,
    );
}

export const instant = z.preprocess(
  respellInstant,
  z.iso
    .datetime({
      offset: true,
      abort: true,
      ...expecting(
        'Must be an ISO 8601 time with Z or an offset, like 2027-03-04T14:00:00Z',
      ),
    })
    .refine(hasStorableYear, YEAR_RANGE),
);

export const calendarDate = trimmed(
  z.iso
    .date({ abort: true, ...expecting('Must be a date like 2027-03-04') })
    .refine(hasStorableYear, YEAR_RANGE),
);

export const between = (min: number, max: number) => {
  const range = `Must be a number from ${min} to ${max}`;
  return z.number(expecting(range)).min(min, range).max(max, range);
};

export const whole = (min: number, max: number) =>
  between(min, max).int('Must be a whole number');

/** A number that travels in a query string. */
export const inQuery = (schema: z.ZodNumber) =>
  z.preprocess(
    (value: number | string) =>
      typeof value === 'string' && value.trim() !== '' ? Number(value) : value,
    schema,
  );

export const latitude = between(-90, 90);
export const longitude = between(-180, 180);

export const MAX_AMOUNT_MINOR = 1_000_000_000;
export const amountMinor = whole(0, MAX_AMOUNT_MINOR);

/** An instant in a reply, which the server always writes in UTC. */
export const timestamp = z.iso.datetime();

export const byId = z.object({ id });

export const cursor = verbatim(200).optional();

export const MAX_WAIT_S = 15;

export const longPoll = z.object({
  cursor,
  wait: z
    .preprocess(
      (seconds: number | string) => Math.min(Number(seconds), MAX_WAIT_S),
      between(0, MAX_WAIT_S),
    )
    .default(0)
    .describe(`Seconds to wait for news. More counts as ${MAX_WAIT_S}`),
});

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Never an empty body, so a captive portal's 200 cannot pass for ours. */
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;
