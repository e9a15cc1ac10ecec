import type { Logger } from 'pino';
import { smtpMailer } from './core/mail';
import { readSettings, serverSettings } from './core/settings';
import { httpPaymentGateway } from './modules/charges/payment-gateway.adapter';
import { osrmRouter } from './modules/directions/osrm.adapter';
import type { ServerOptions } from './server';

/** Checks the settings, and points each real adapter at the address that they give. */
export function optionsFrom(
  environment: Record<string, string | undefined>,
  logger: Logger,
): ServerOptions {
  const settings = readSettings(serverSettings, environment);
  const { OSRM_URL, PAYMENT_URL, PAYMENT_KEY } = settings;
  return {
    logger,
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
    databaseUrl: settings.DATABASE_URL,
    tokenSecret: settings.TOKEN_SECRET,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    router: OSRM_URL ? osrmRouter(OSRM_URL) : null,
    paymentGateway:
      PAYMENT_URL && PAYMENT_KEY
        ? httpPaymentGateway(PAYMENT_URL, PAYMENT_KEY)
        : null,
  };
}
