import type * as z from 'zod';

export const isoSql = (column: string): string =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

function columnSql(alias: string, field: string): string {
  const column = `${alias}."${field}"`;
  if (field.endsWith('At')) return isoSql(column);
  return field.endsWith('Date') ? `to_char(${column}, 'YYYY-MM-DD')` : column;
}

/** Selects exactly the fields that a reply's schema names, so no other column can leak. */
export const replyColumns = (
  alias: string,
  schema: z.ZodObject,
  computed: Record<string, string> = {},
): string =>
  Object.keys(schema.shape)
    .map(field => `${computed[field] ?? columnSql(alias, field)} AS "${field}"`)
    .join(', ');

export const jsonList = (select: string): string =>
  `(SELECT coalesce(json_agg(item), '[]') FROM (${select}) item)`;

export const jsonOne = (select: string): string =>
  `(SELECT to_json(item) FROM (${select} LIMIT 1) item)`;
