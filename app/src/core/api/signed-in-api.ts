import type { Route, RouteInput, RouteReply } from '@landau/contract';
import type { Api, ApiClient, CallOptions } from './api-client';
import { endsSignIn, isRefusal, NoAnswer, type Refusal } from './api-failure';

export interface TokenSource {
  accessToken(): Promise<string>;
  /** A token other than the one that was just refused. */
  renew(refused: string): Promise<string>;
}

interface Listeners {
  onSignedOut(reason: Refusal): void;
  onOutcome(route: Route, answered: boolean): void;
}

/** Calls as one user. Once closed, it sends nothing and delivers no reply. */
export class SignedInApi implements Api {
  private readonly closing = new AbortController();
  private readonly underWay = new Set<(error: NoAnswer) => void>();

  constructor(
    private readonly client: ApiClient,
    private readonly tokens: TokenSource,
    private readonly listeners: Listeners,
  ) {}

  async call<R extends Route>(
    route: R,
    input: RouteInput<R>,
    { signal = this.closing.signal }: CallOptions = {},
  ): Promise<RouteReply<R>> {
    if (this.closing.signal.aborted) throw new NoAnswer();
    try {
      const reply = await this.untilClosed(
        this.withToken(bearer =>
          this.client.call(route, input, { signal, bearer }),
        ),
      );
      this.listeners.onOutcome(route, true);
      return reply;
    } catch (error) {
      if (endsSignIn(error)) this.listeners.onSignedOut(error);
      if (error instanceof NoAnswer && !signal.aborted)
        this.listeners.onOutcome(route, false);
      throw error;
    }
  }

  close(): void {
    this.closing.abort();
    for (const fail of this.underWay) fail(new NoAnswer());
  }

  private async withToken<Reply>(
    send: (bearer: string) => Promise<Reply>,
  ): Promise<Reply> {
    const token = await this.tokens.accessToken();
    try {
      return await send(token);
    } catch (error) {
      if (!isRefusal(error, 'not_signed_in')) throw error;
    }
    // Only a refused refresh ends a sign-in, never a second refused access token.
    return send(await this.tokens.renew(token)).catch((error: unknown) => {
      throw isRefusal(error, 'not_signed_in') ? new NoAnswer() : error;
    });
  }

  private untilClosed<Reply>(call: Promise<Reply>): Promise<Reply> {
    return new Promise((resolve, reject) => {
      this.underWay.add(reject);
      void call
        .then(resolve, reject)
        .finally(() => this.underWay.delete(reject));
    });
  }
}
