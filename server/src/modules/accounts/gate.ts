import { ACCOUNT_DISABLED, type Role, type Route } from '@landau/contract';
import type { Request } from 'express';
import type { DataSource } from 'typeorm';
import { prepare, type PreparedQuery } from '../../core/database/database';
import { shareRoundTrip } from '../../core/database/shared-round-trip';
import { ApiError } from '../../core/http/api-error';
import {
  endpoint,
  type Endpoint,
  type Handler,
} from '../../core/http/endpoint';
import { hashSecret } from '../../core/secrets';
import type { AccessTokens } from './access-tokens';

/** Each rises in commit order, so a device that follows them skips no change. */
export interface FeedVersions {
  feedVersion: number;
  profileVersion: number;
  companyVersion: number;
}

/** The signed-in user behind a request, as the database has them right now. */
export interface Caller extends FeedVersions {
  id: string;
  signInId: string;
  companyId: string;
  role: Role;
  canViewCharges: boolean;
  active: boolean;
}

type RouteFor<Access extends Route['access']> = Route & { access: Access };

export const notSignedIn = (): ApiError =>
  new ApiError('not_signed_in', 'Sign in to continue');

export const accountDisabled = (): ApiError =>
  new ApiError('account_disabled', ACCOUNT_DISABLED);

const bearerOf = (request: Request): string =>
  /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Makes endpoints, each behind the check that its route's `access` names. */
export class Gate {
  private readonly findCaller: (
    signInId: string,
  ) => Promise<Caller | undefined>;
  private readonly findCompany: PreparedQuery<{ id: string }>;

  constructor(
    db: DataSource,
    private readonly accessTokens: AccessTokens,
  ) {
    const findCallers = prepare<Caller>(
      db,
      `SELECT u.id, s.id AS "signInId", u."companyId", u.role, u."canViewCharges", u.active,
         u."feedVersion", c."feedVersion" AS "companyVersion",
         (date_part('epoch', u."updatedAt") * 1000)::bigint AS "profileVersion"
       FROM sign_ins s JOIN users u ON u.id = s."userId" JOIN companies c ON c.id = u."companyId"
       WHERE s.id = ANY($1)`,
    );
    this.findCaller = shareRoundTrip(async (signInIds: string[]) => {
      const callers = await findCallers(signInIds);
      const bySignIn = new Map(
        callers.map(caller => [caller.signInId, caller]),
      );
      return signInIds.map(id => bySignIn.get(id));
    });
    this.findCompany = prepare(
      db,
      'SELECT id FROM companies WHERE "apiKeyHash" = $1',
    );
  }

  /** The handler gets the caller's network address. */
  public<R extends RouteFor<'public'>>(
    route: R,
    handle: Handler<R, string>,
  ): Endpoint {
    return endpoint(route, request => request.ip ?? '', handle);
  }

  driver<R extends RouteFor<'driver'>>(
    route: R,
    handle: Handler<R, Caller>,
  ): Endpoint {
    return endpoint(
      route,
      async request =>
        this.admit(await this.accessTokens.signInIdOf(bearerOf(request))),
      handle,
    );
  }

  /** The handler gets the company's id. */
  platform<R extends RouteFor<'platform'>>(
    route: R,
    handle: Handler<R, string>,
  ): Endpoint {
    return endpoint(
      route,
      request => this.companyOf(bearerOf(request)),
      handle,
    );
  }

  async admit(signInId: string | null): Promise<Caller> {
    const caller = signInId && (await this.findCaller(signInId));
    if (!caller) throw notSignedIn();
    if (!caller.active) throw accountDisabled();
    return caller;
  }

  private async companyOf(apiKey: string): Promise<string> {
    const [company] = await this.findCompany(hashSecret(apiKey));
    if (company) return company.id;
    throw new ApiError(
      'not_signed_in',
      "Send the company's API key as the bearer",
    );
  }
}
