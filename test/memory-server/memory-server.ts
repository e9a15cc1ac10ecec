import {
  ACCOUNT_DISABLED,
  describeInvalid,
  DONE,
  ERROR_STATUS,
  routes,
  type Charges,
  type Company,
  type Payment,
  type Route,
  type Trip,
  type User,
} from '@landau/contract';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { chargeHandlers } from './charge-handlers';
import { newTrip, newUser } from './records';
import { refuse } from './refuse';
import { tripHandlers } from './trip-handlers';

export interface Booked {
  trip: Trip;
  items: Charges['items'];
  payments: Payment[];
  /** Everyone who was offered the trip, and whether they accepted it. */
  holders: Map<string, boolean>;
}

/** The driver's routes on the contract's rules, with no database and no socket. A user's id is their token. */
export class MemoryServer {
  private readonly news = new EventEmitter();
  private version = 0;
  readonly company: Company = {
    id: randomUUID(),
    name: 'Harbor Livery',
    logoUrl: null,
    currency: 'USD',
    country: 'US',
    dispatchPhone: null,
  };
  readonly users: (User & { password: string })[] = [];
  readonly bookings = new Map<string, Booked>();
  declinesCards = false;

  private readonly handlers = {
    ...tripHandlers(this),
    ...chargeHandlers(this),
    signIn: ({ body }) => {
      const user =
        this.users.find(
          ({ email, password }) =>
            email === body.email && password === body.password,
        ) ?? refuse('wrong_credentials', 'Wrong email or password');
      return {
        accessToken: user.id,
        refreshToken: user.id,
        user: this.admit(user.id),
        company: this.company,
      };
    },
    signOut: () => DONE,
    saveDeviceToken: () => DONE,
    getMe: (_, user) => user,
    sync: async ({ query }, user) => {
      if (query.wait && query.cursor === String(this.version))
        await once(this.news, 'change');
      const snapshot = {
        reset: true,
        trips: this.tripsOf(user),
        removedTripIds: [],
        alerts: [],
        templates: [],
      };
      return {
        ...snapshot,
        cursor: String(this.version),
        user,
        company: this.company,
      };
    },
  };

  addUser(fields: Partial<User> = {}) {
    const user = {
      ...newUser(this.company.id),
      password: randomUUID(),
      ...fields,
    };
    this.users.push(user);
    return user;
  }

  /** Books a trip for 120.00, or with an id, hands that trip to another driver. */
  offer(driverId: string, id: string = randomUUID()) {
    const known = this.bookings.get(id);
    const trip = {
      ...newTrip(this.company.id),
      id,
      driverId,
      assignment: (known?.trip.assignment ?? 0) + 1,
    };
    const holders = new Map([[driverId, false], ...(known?.holders ?? [])]);
    this.bookings.set(id, {
      trip,
      holders,
      payments: [],
      items: [{ label: 'Point to point', amountMinor: 12000 }],
    });
    return this.change(trip);
  }

  change(trip: Trip, changes: Partial<Trip> = {}) {
    this.version += 1;
    this.news.emit('change');
    return Object.assign(trip, changes, {
      updatedAt: new Date(this.version).toISOString(),
    });
  }

  tripsOf(user: User) {
    return [...this.bookings.values()]
      .map(({ trip }) => trip)
      .filter(trip => trip.driverId === user.id && trip.status !== 'declined');
  }

  async answer(route: Route, sent: object, bearer?: string) {
    try {
      const user = route.access === 'driver' ? this.admit(bearer) : null;
      const request = {};
      for (const part of ['params', 'query', 'body']) {
        const read = route[part]?.safeParse(sent[part] ?? {});
        if (read?.error) throw describeInvalid(read.error);
        request[part] = read?.data;
      }
      const name = Object.keys(routes).find(known => routes[known] === route)!;
      const handle =
        this.handlers[name] ?? refuse('not_found', 'Route not found');
      return {
        status: 200,
        data: route.reply.parse(await handle(request, user)),
      };
    } catch (refusal) {
      if (refusal instanceof Error) throw refusal;
      return { status: ERROR_STATUS[refusal.code], data: refusal };
    }
  }

  /** Takes the place of the phone's network. */
  readonly adapter = async config => {
    const matches = (route: Route) =>
      new RegExp(`^${route.path.replace(':id', '(?<id>[^/]+)')}$`).exec(
        config.url,
      );
    const route = Object.values(routes).find(
      known => known.method === config.method && matches(known),
    )!;
    const sent = {
      params: { ...matches(route)!.groups },
      query: config.params,
      body: JSON.parse(config.data ?? '{}'),
    };
    const reply = await this.answer(
      route,
      sent,
      config.headers.Authorization?.replace('Bearer ', ''),
    );
    return { ...reply, statusText: '', headers: {}, config };
  };

  private admit(token?: string) {
    const user =
      this.users.find(({ id }) => id === token) ??
      refuse('not_signed_in', 'Sign in to continue');
    return user.active ? user : refuse('account_disabled', ACCOUNT_DISABLED);
  }
}
