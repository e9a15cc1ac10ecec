import { formatMoney, STAGE_NAMES } from '@landau/contract';
import { platformRoutes, type TripRecord } from '@landau/contract/platform';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { dotted } from '../../../app/src/shared/format/words';
import type { ApiCaller } from '../../api-caller';
import type { ListedTrip } from '../desk-state';
import { inWords, when } from '../desk-text';
import { Track } from './track.component';
import { TripEditor } from './trip-editor.component';

const dollars = (minor: number): string => formatMoney(minor, 'USD', 'en-US');

const linesOf = ({
  declineReason,
  logEntries,
  extras,
  problems,
  messages,
  payments,
}: TripRecord): string[][] => [
  ...(declineReason ? [['Declined', declineReason]] : []),
  ...logEntries.map(entry => [
    STAGE_NAMES[entry.stage],
    dotted(
      when(entry.recordedAt),
      entry.offline && 'offline',
      entry.lowAccuracy && 'low accuracy',
      entry.evidenceOnly && 'evidence only',
    ),
  ]),
  ...(extras
    ? [
        [
          'Extras',
          dotted(
            `${extras.waitMinutes} min wait`,
            `tolls ${dollars(extras.tollsMinor)}`,
            `parking ${dollars(extras.parkingMinor)}`,
            extras.note,
          ),
        ],
      ]
    : []),
  ...problems.map(({ kind, reportedAt, note }) => [
    inWords(kind),
    dotted(when(reportedAt), note),
  ]),
  ...messages.map(({ body }) => ['Text', body]),
  ...payments.map(({ amountMinor, status, failureReason }) => [
    'Payment',
    dotted(dollars(amountMinor), status, failureReason),
  ]),
];

function SignatureImage({
  id,
  platform,
}: {
  id: string;
  platform: ApiCaller;
}): ReactNode {
  const { data: url } = useQuery({
    queryKey: ['signature', id],
    staleTime: 'static',
    queryFn: async () =>
      URL.createObjectURL(
        new Blob([
          (
            await platform(platformRoutes.getRecordedSignature, {
              params: { id },
            })
          ).slice(),
        ]),
      ),
  });
  return <img className="signature" src={url} alt="Signature" />;
}

export function TripRecordCard({
  listed,
  platform,
}: {
  listed: ListedTrip;
  platform: ApiCaller;
}): ReactNode {
  const { data: trip } = useQuery({
    queryKey: ['record', listed.id, listed.updatedAt],
    queryFn: () => platform(platformRoutes.getTripRecord, { params: listed }),
    placeholderData: keepPreviousData,
  });
  if (!trip) return null;
  const { signature } = trip;
  return (
    <section className="card" aria-label="Trip record">
      <h2>
        {dotted(trip.reference && `Trip ${trip.reference}`, trip.passengerName)}
      </h2>
      <p className="hint">{`${when(trip.pickupAt)} · ${trip.pickupAddress} → ${trip.dropoffAddress}`}</p>
      {!trip.finishedAt && (
        <TripEditor key={trip.id} trip={trip} platform={platform} />
      )}
      <table>
        <tbody>
          {linesOf(trip).map(([name, detail], index) => (
            <tr key={index}>
              <th>{name}</th>
              <td>{detail}</td>
            </tr>
          ))}
        </tbody>
      </table>
      {signature && (
        <>
          <h3>
            {dotted(
              `Signed by the ${signature.signedBy}, ${signature.signerName}`,
              signature.reason,
            )}
          </h3>
          <SignatureImage id={signature.id} platform={platform} />
        </>
      )}
      <Track trip={trip} platform={platform} />
    </section>
  );
}
