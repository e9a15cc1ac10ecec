import * as z from 'zod';
import { company, user, userInput } from '../schemas/account';
import { messageTemplate, templateInput } from '../schemas/message';
import {
  companyInput,
  platformEvent,
  tripInput,
  tripRecord,
} from '../schemas/platform';
import { vehiclePosition } from '../schemas/position';
import {
  byId,
  cursor,
  exactlyNamed,
  id,
  listOf,
  longPoll,
} from '../schemas/primitives';
import type { Route } from './route';
import { uploadRoutes } from './upload.routes';

const onTrip = { access: 'platform', params: byId, reply: tripRecord } as const;

export const platformRoutes = {
  putCompany: {
    method: 'put',
    path: '/platform/company',
    access: 'platform',
    summary: "Set the company's name, logo, dispatch phone and country",
    body: exactlyNamed(companyInput),
    reply: company,
  },
  putUser: {
    method: 'put',
    path: '/platform/users/:id',
    access: 'platform',
    summary: 'Create or update a user. A new user is mailed a code',
    params: byId,
    body: userInput,
    reply: user,
  },
  putTrip: {
    ...onTrip,
    method: 'put',
    path: '/platform/trips/:id',
    summary:
      'Create or replace a trip. A new `driverId` offers it to that driver',
    body: exactlyNamed(tripInput),
  },
  cancelTrip: {
    ...onTrip,
    method: 'post',
    path: '/platform/trips/:id/cancel',
    summary: 'Cancel a trip that is not completed',
  },
  offerTrip: {
    ...onTrip,
    method: 'post',
    path: '/platform/trips/:id/offer',
    summary: 'Offer a trip to a driver, also to one who declined it',
    body: z.object({ driverId: id }),
  },
  getTripRecord: {
    ...onTrip,
    method: 'get',
    path: '/platform/trips/:id',
    summary: "A trip's whole record",
  },
  listPositions: {
    ...onTrip,
    method: 'get',
    path: '/platform/trips/:id/positions',
    summary: "A trip's track, oldest first",
    query: z.object({ cursor }),
    reply: listOf(vehiclePosition),
  },
  getRecordedSignature: {
    ...uploadRoutes.getSignatureImage,
    path: '/platform/signatures/:id',
    access: 'platform',
    summary: "A signature's image, as `imagePath` names it",
  },
  putTemplates: {
    method: 'put',
    path: '/platform/message-templates',
    access: 'platform',
    summary: "Replace the company's ready-made texts",
    body: z.object({ templates: z.array(templateInput).max(50) }),
    reply: listOf(messageTemplate),
  },
  listEvents: {
    method: 'get',
    path: '/platform/events',
    access: 'platform',
    summary:
      'What drivers did, in order. `nextCursor` is always set: poll on with it',
    query: longPoll,
    reply: listOf(platformEvent),
  },
} as const satisfies Record<string, Route>;
