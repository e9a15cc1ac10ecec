import { describeInvalid, optional } from '@landau/contract';
import express from 'express';
import * as z from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `Set it to an address like ${example}` });

const serviceUrl = optional(
  address(/^https?$/, 'https://example.com').transform(url =>
    url.replace(/\/+$/, ''),
  ),
);

function isValidTrustProxy(value: number | string): boolean {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
}

const DATABASE_URL_ERROR =
  'Set it to a URL like postgres://user:password@localhost/landau';
const SECRET_ADVICE = 'Set it to a random text of 32 characters or more';
const SENDER_ADVICE = 'Set it to a sender like Landau <dispatch@example.com>';

export const databaseSettings = z.object({
  // Not `z.url()`: a socket address has a user and no host, which `URL` rejects.
  DATABASE_URL: z
    .string(DATABASE_URL_ERROR)
    .trim()
    .regex(/^postgres(ql)?:\/\//, DATABASE_URL_ERROR),
});

export const serverSettings = databaseSettings
  .extend({
    TOKEN_SECRET: z.string(SECRET_ADVICE).min(32, SECRET_ADVICE),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: z.string(SENDER_ADVICE).includes('@', SENDER_ADVICE),
    HOST: optional(z.string().trim()).transform(host => host ?? '127.0.0.1'),
    PORT: optional(
      z.coerce.number('Set it to a port number').int().min(0).max(65535),
    ).transform(port => port ?? 4000),
    TRUST_PROXY: optional(
      z
        .string()
        .trim()
        .transform(value => (/^\d+$/.test(value) ? Number(value) : value))
        .refine(
          isValidTrustProxy,
          'Set it to the number of proxies in front, or to their addresses',
        ),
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
