import * as z from 'zod';
import { company, user } from './account';
import { alert } from './alert';
import { messageTemplate } from './message';
import { trip } from './trip';

export const syncReply = z.object({
  cursor: z.string(),
  reset: z
    .boolean()
    .describe(
      'A snapshot: every open trip, the latest past ones and recent alerts',
    ),
  trips: z.array(trip),
  removedTripIds: z.array(z.string()),
  alerts: z.array(alert).describe('Oldest first'),
  user: user.optional(),
  company: company.optional(),
  templates: z.array(messageTemplate).optional(),
});
export type SyncReply = z.infer<typeof syncReply>;
