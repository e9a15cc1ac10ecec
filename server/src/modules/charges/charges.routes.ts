import { routes } from '@landau/contract';
import type { Logger } from 'pino';
import type { ServerModule } from '../../core/server-module';
import { receiveUpload } from '../trips/trip-uploads';
import type { TripParts } from '../trips/trips.routes';
import { saveExtras } from './extras.service';
import type { PaymentGateway } from './payment-gateway.interface';
import { PaymentsService } from './payments.service';
import { settlementJob, SettlementService } from './settlement.service';

export function chargesModule(
  parts: TripParts & { paymentGateway: PaymentGateway | null; logger: Logger },
): ServerModule {
  const { db, gate, paymentGateway, logger } = parts;
  const settlement =
    paymentGateway && new SettlementService(db, paymentGateway, logger);
  const payments = new PaymentsService(db, settlement);
  return {
    endpoints: [
      gate.driver(routes.saveExtras, ({ params, body }, caller) =>
        receiveUpload(parts, caller, params.id, upload =>
          saveExtras(upload, body),
        ),
      ),
      gate.driver(routes.getCharges, ({ params }, caller) =>
        payments.readCharges(caller, params.id),
      ),
      gate.driver(routes.createPayment, ({ params, body }, caller) =>
        payments.charge(caller, params.id, body),
      ),
      gate.driver(routes.getPayment, ({ params }, caller) =>
        payments.readPayment(caller, params.id),
      ),
    ],
    jobs: settlement
      ? [
          settlementJob.handledBy(({ paymentId }) =>
            settlement.askAgain(paymentId),
          ),
        ]
      : [],
  };
}
