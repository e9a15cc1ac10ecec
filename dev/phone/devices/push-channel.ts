import { MAX_WAIT_S, routes, type Alert, type Tokens } from '@landau/contract';
import type { PushChannel } from '../../../app/src/core/devices';
import { apiCaller } from '../../api-caller';
import type { StandInPhone } from '../stand-in-phone';
import { Listeners } from './listeners';

const PAUSE_MS = 1000;

/** Plays an operator's push service: it polls the backend by itself, also while the app rests. */
export class LocalPushChannel implements PushChannel {
  private readonly messages = new Listeners<Alert>();
  private readonly opens = new Listeners<Alert>();
  private readonly token = `local-${crypto.randomUUID()}`;
  private polling = false;
  private latest: Alert | undefined;
  readonly onMessage = this.messages.add;
  readonly onOpen = this.opens.add;

  constructor(
    private readonly phone: StandInPhone,
    private readonly serverUrl: string,
  ) {}

  async register(): Promise<string> {
    if (!this.polling) void this.poll();
    return this.token;
  }

  /** The test trigger: pushes the user's latest alert again, as a new one. */
  async sendTest(): Promise<void> {
    if (!this.latest)
      throw new Error(
        'Sign in someone who has alerts, with the local push channel on.',
      );
    this.messages.tell({
      ...this.latest,
      id: crypto.randomUUID(),
      title: `Test: ${this.latest.title}`,
      read: false,
      createdAt: new Date().toISOString(),
    });
  }

  /** As when the push service drew a notification itself, and the user tapped it. */
  tap(alert: Alert): void {
    this.opens.tell(alert);
  }

  private async poll(): Promise<void> {
    this.polling = true;
    let cursor: string | undefined;
    let refusedToken: string | undefined;
    for (;;) {
      const { accessToken } = JSON.parse(
        (await this.phone.devices.keystore.read()) ?? '{}',
      ) as Partial<Tokens>;
      const reply =
        accessToken &&
        accessToken !== refusedToken &&
        !this.phone.conditions.get().airplane
          ? await apiCaller(this.serverUrl, accessToken)(routes.sync, {
              query: { cursor, wait: MAX_WAIT_S },
            }).catch(({ status = 0 }: { status?: number }) => {
              if (status === 401 || status === 403) refusedToken = accessToken;
            })
          : null;
      if (!reply || this.phone.conditions.get().airplane) {
        await new Promise(resolve => setTimeout(resolve, PAUSE_MS));
        continue;
      }
      cursor = reply.cursor;
      this.latest =
        reply.alerts.at(-1) ?? (reply.reset ? undefined : this.latest);
      if (!reply.reset)
        reply.alerts.forEach(alert => this.messages.tell(alert));
    }
  }
}
