import * as z from 'zod';
import { PLACEHOLDERS, unknownPlaceholders } from '../rules/placeholders';
import { id, instant, text, timestamp } from './primitives';

export const templateInput = z.object({
  body: text(300).superRefine((body, context) => {
    const unknown = unknownPlaceholders(body);
    if (unknown.length > 0) {
      const known = PLACEHOLDERS.map(name => `{${name}}`).join(', ');
      context.addIssue(
        `Unknown placeholder ${unknown.join(', ')}. Use ${known}`,
      );
    }
  }),
});

export const messageTemplate = z
  .object({ id: z.string(), companyId: z.string(), body: z.string() })
  .meta({ id: 'MessageTemplate' });
export type MessageTemplate = z.infer<typeof messageTemplate>;

export const messageBody = text(1600, 'Write a message or choose a template');

export const messageInput = z.object({
  id,
  body: messageBody,
  sentAt: instant,
});
export type MessageInput = z.output<typeof messageInput>;

export const messageLog = z
  .object({
    id: z.string(),
    tripId: z.string(),
    driverId: z.string(),
    body: z.string(),
    sentAt: timestamp,
  })
  .meta({ id: 'MessageLog' });
export type MessageLog = z.infer<typeof messageLog>;
