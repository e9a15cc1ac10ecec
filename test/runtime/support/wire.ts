import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { decodeJwt, SignJWT } from 'jose';
import { takeTurns } from '../../../app/src/core/turns';

export const WIRE_FAULTS = [
  'lost request',
  'lost reply',
  'server error',
  'gateway error',
  'captive portal',
] as const;
export type WireFault = (typeof WIRE_FAULTS)[number];

export interface Call {
  url: string;
  body;
  request: InternalAxiosRequestConfig;
  /** What the server answered, whether or not the phone heard it. */
  status?: number;
}

const lost = () => Promise.reject(new AxiosError('Network Error'));

/** The path from a phone to the real server, on which a test can watch and break each call. */
export class Wire {
  readonly calls: Call[] = [];
  faultFor: (call: Call) => WireFault | undefined | false = () => undefined;
  /** Runs between the server's answer and the phone's hearing it. */
  onAnswer: (call: Call) => unknown = () => undefined;
  private readonly inTurn = takeTurns();
  private tokensIssued = 0;
  private tokensExpired = 0;

  constructor(private readonly tokenSecret: string) {}

  to(path: string) {
    return this.calls.filter(({ url }) => url.endsWith(path));
  }

  fail(fault: WireFault, path = '') {
    this.faultFor = ({ url }) => url.endsWith(path) && fault;
  }

  mend() {
    this.faultFor = () => undefined;
  }

  /** Keeps a path's answers from the phone until the returned call. */
  delayAnswers(path: string) {
    let deliver!: () => void;
    const delivery = new Promise<void>(resolve => (deliver = resolve));
    this.onAnswer = ({ url }) => url.endsWith(path) && delivery;
    return deliver;
  }

  expireTokens() {
    this.tokensExpired = this.tokensIssued;
  }

  carry = async (request: InternalAxiosRequestConfig) => {
    const body = request.data && JSON.parse(request.data);
    const call: Call = { url: request.url!, body, request };
    this.calls.push(call);
    const answer = (status: number, data: string) => ({
      status,
      data,
      statusText: '',
      headers: {},
      config: request,
    });

    const fault = this.faultFor(call);
    if (fault === 'lost request') return lost();
    if (fault === 'captive portal')
      return answer(200, '<html><h1>Accept our terms</h1></html>');
    if (fault === 'server error')
      return answer(503, '{"code":"unavailable","message":"Try again"}');

    const send = async () => {
      await this.ageToken(request);
      return axios.getAdapter('http')(request);
    };
    // The last extras to arrive win. A test relaunches in no time, so its next would race a killed app's last.
    const response = await (call.url.endsWith('/extras')
      ? this.inTurn(send)
      : send());
    call.status = response.status;
    await this.onAnswer(call);
    if (fault === 'lost reply') return lost();
    if (fault === 'gateway error')
      return answer(504, '<html>Gateway Timeout</html>');
    return { ...response, data: this.numberToken(call, response.data) };
  };

  /** Tokens issued within one second are equal, so a number tells them apart. */
  private numberToken({ url }: Call, reply: string) {
    if (!url.startsWith('/auth/')) return reply;
    return reply.replace(/"accessToken":"/, `$&${++this.tokensIssued}~`);
  }

  /** Has the server see a token as it would a quarter of an hour later. */
  private async ageToken({ headers }: InternalAxiosRequestConfig) {
    const [, number, token] =
      /^Bearer (\d+)~(.+)$/.exec(String(headers.Authorization)) ?? [];
    if (!token) return;
    const shown =
      Number(number) > this.tokensExpired
        ? token
        : await new SignJWT({ ...decodeJwt(token), exp: 1 })
            .setProtectedHeader({ alg: 'HS256' })
            .sign(Buffer.from(this.tokenSecret));
    headers.Authorization = `Bearer ${shown}`;
  }
}
