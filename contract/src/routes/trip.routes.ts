import * as z from 'zod';
import { TRIP_TABS } from '../rules/trip-status';
import { alertReceipts } from '../schemas/alert';
import { routePreview, routeQuery } from '../schemas/directions';
import { flight, flightQuery } from '../schemas/flight';
import { messageTemplate } from '../schemas/message';
import {
  byId,
  choice,
  cursor,
  done,
  listOf,
  longPoll,
} from '../schemas/primitives';
import { syncReply } from '../schemas/sync';
import { declineInput, reservation, trip } from '../schemas/trip';
import type { Route } from './route';

export const tripRoutes = {
  sync: {
    method: 'get',
    path: '/sync',
    access: 'driver',
    summary:
      'Everything that changed since the cursor, waiting for news if there is none',
    query: longPoll,
    reply: syncReply,
  },
  confirmAlerts: {
    method: 'post',
    path: '/alerts/receipts',
    access: 'driver',
    summary:
      'Say which alerts this device has shown, and which the user has read',
    body: alertReceipts,
    reply: done,
  },
  listTrips: {
    method: 'get',
    path: '/trips',
    access: 'driver',
    summary: "A page of one tab of the caller's trips",
    query: z.object({ tab: choice(TRIP_TABS), cursor }),
    reply: listOf(trip),
  },
  getTrip: {
    method: 'get',
    path: '/trips/:id',
    access: 'driver',
    summary: 'A trip assigned to the caller',
    params: byId,
    reply: trip,
  },
  acceptTrip: {
    method: 'post',
    path: '/trips/:id/accept',
    access: 'driver',
    summary: 'Accept an offer. 409 when it no longer stands',
    params: byId,
    reply: trip,
  },
  declineTrip: {
    method: 'post',
    path: '/trips/:id/decline',
    access: 'driver',
    summary: 'Decline an offer. 409 when it no longer stands',
    params: byId,
    body: declineInput,
    reply: done,
  },
  getReservation: {
    method: 'get',
    path: '/reservations/:id',
    access: 'driver',
    summary: "Any of the company's reservations, for managers",
    params: byId,
    reply: reservation,
  },
  previewRoute: {
    method: 'get',
    path: '/trips/:id/route',
    access: 'driver',
    summary: 'Distance, time and path from a position to the next target',
    params: byId,
    query: routeQuery,
    reply: routePreview,
  },
  getFlight: {
    method: 'get',
    path: '/flights',
    access: 'driver',
    summary: 'Live flight status',
    query: flightQuery,
    reply: flight,
  },
  listTemplates: {
    method: 'get',
    path: '/message-templates',
    access: 'driver',
    summary: "The company's ready-made texts",
    reply: listOf(messageTemplate),
  },
} as const satisfies Record<string, Route>;
