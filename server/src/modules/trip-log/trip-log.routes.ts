import { routes } from '@landau/contract';
import { platformRoutes } from '@landau/contract/platform';
import type { ServerModule } from '../../core/server-module';
import { receiveUpload } from '../trips/trip-uploads';
import type { TripParts } from '../trips/trips.routes';
import { checkSignature, readSignatureImage } from './signature.service';
import { logStage, reportProblem } from './trip-log.service';

export function tripLogModule(parts: TripParts): ServerModule {
  const { db, gate } = parts;
  return {
    endpoints: [
      gate.driver(routes.logStage, async ({ params, body }, caller) => {
        // Decoded first, so that no lock is held meanwhile.
        const signature =
          body.signature && (await checkSignature(body.signature));
        return receiveUpload(parts, caller, params.id, upload =>
          logStage(upload, body, signature),
        );
      }),
      gate.driver(routes.reportProblem, ({ params, body }, caller) =>
        receiveUpload(parts, caller, params.id, upload =>
          reportProblem(upload, body),
        ),
      ),
      gate.driver(routes.getSignatureImage, ({ params }, caller) =>
        readSignatureImage(db, params.id, caller.companyId, caller.id),
      ),
      gate.platform(
        platformRoutes.getRecordedSignature,
        ({ params }, companyId) => readSignatureImage(db, params.id, companyId),
      ),
    ],
  };
}
