import { describeInvalid, optional } from '@landau/contract';
import * as z from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `Set it to an address like ${example}` });

const serviceUrl = optional(
  address(/^https?$/, 'https://example.com').transform(url =>
    url.replace(/\/+$/, ''),
  ),
);

const SECRET_ADVICE = 'Set it to a random text of 32 characters or more';
const SENDER_ADVICE = 'Set it to a sender like Landau <dispatch@example.com>';

export const databaseSettings = z.object({
  DATABASE_URL: address(
    /^postgres(ql)?$/,
    'postgres://user:password@localhost/landau',
  ),
});

export const serverSettings = databaseSettings
  .extend({
    TOKEN_SECRET: z.string(SECRET_ADVICE).min(32, SECRET_ADVICE),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: z.string(SENDER_ADVICE).includes('@', SENDER_ADVICE),
    HOST: z.string().trim().min(1).default('127.0.0.1'),
    PORT: z.coerce
      .number('Set it to a port number')
      .int()
      .min(0)
      .max(65535)
      .default(4000),
    TRUST_PROXY: optional(
      z
        .string()
        .trim()
        .refine(
          value => !/^(true|false)$/i.test(value),
          'Set it to the number of proxies in front, or to their addresses',
        )
        .transform(value => (/^\d+$/.test(value) ? Number(value) : value)),
    ),
    AEROAPI_KEY: optional(z.string().trim()),
    AEROAPI_URL: serviceUrl,
    OSRM_URL: serviceUrl,
    PAYMENT_URL: serviceUrl,
    PAYMENT_KEY: optional(z.string().trim()),
  })
  .refine(
    settings => settings.PAYMENT_URL === null || settings.PAYMENT_KEY !== null,
    {
      path: ['PAYMENT_KEY'],
      error: 'Set it along with PAYMENT_URL',
    },
  );

export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  source: Record<string, unknown>,
): z.output<Schema> {
  const read = schema.safeParse(source);
  if (!read.success) throw new Error(describeInvalid(read.error).message);
  return read.data;
}
