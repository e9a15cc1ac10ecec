import type { Logger } from 'pino';
import { smtpMailer } from './core/mail';
import { readSettings, serverSettings } from './core/settings';
import { httpPaymentGateway } from './modules/charges/payment-gateway.adapter';
import { osrmRouter } from './modules/directions/osrm.adapter';
import { aeroApi, AEROAPI_ADDRESS } from './modules/flights/aeroapi.adapter';
import type { ServerOptions } from './server';

/** Checks the settings, and points each real adapter at the address that they give. */
export function optionsFrom(
  environment: Record<string, string | undefined>,
  logger: Logger,
): ServerOptions {
  const settings = readSettings(serverSettings, environment);
  const { AEROAPI_KEY, AEROAPI_URL, OSRM_URL, PAYMENT_URL, PAYMENT_KEY } =
    settings;
  return {
    logger,
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
    databaseUrl: settings.DATABASE_URL,
    tokenSecret: settings.TOKEN_SECRET,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    flightProvider: AEROAPI_KEY
      ? aeroApi(AEROAPI_URL ?? AEROAPI_ADDRESS, AEROAPI_KEY)
      : null,
    router: OSRM_URL ? osrmRouter(OSRM_URL) : null,
    paymentGateway:
      PAYMENT_URL && PAYMENT_KEY
        ? httpPaymentGateway(PAYMENT_URL, PAYMENT_KEY)
        : null,
  };
}
