import type { Booking, Stop, TripStatus } from '@landau/contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('trips')
export class TripEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') companyId!: string;
  @Column('uuid', { nullable: true }) driverId!: string | null;
  @Column('text') status!: TripStatus;
  @Column('integer') assignment!: number;
  @Column('text', { nullable: true }) reference!: string | null;
  @Column('text') bookedBy!: Booking['bookedBy'];
  @Column('text') passengerName!: string;
  @Column('text', { nullable: true }) passengerSurname!: string | null;
  @Column('text', { nullable: true }) passengerCompany!: string | null;
  @Column('text', { nullable: true }) passengerCompanyLogoUrl!: string | null;
  @Column('text') passengerPhone!: string;
  @Column('text') pickupAddress!: string;
  @Column('text', { nullable: true }) pickupCity!: string | null;
  @Column('double precision') pickupLat!: number;
  @Column('double precision') pickupLng!: number;
  @Column('text') dropoffAddress!: string;
  @Column('text', { nullable: true }) dropoffCity!: string | null;
  @Column('double precision') dropoffLat!: number;
  @Column('double precision') dropoffLng!: number;
  @Column('jsonb') stops!: Stop[];
  @Column('timestamptz') pickupAt!: Date;
  @Column('text') pickupTimeZone!: string;
  @Column('integer') pickupUtcOffsetMin!: number;
  @Column('text') pickupZoneLabel!: string;
  @Column('integer') distanceM!: number;
  @Column('integer') durationS!: number;
  @Column('text', { nullable: true }) flightCarrier!: string | null;
  @Column('text', { nullable: true }) flightNumber!: string | null;
  @Column('date', { nullable: true }) flightDate!: string | null;
  @Column('text') vehicleLabel!: string;
  @Column('text', { nullable: true }) notes!: string | null;
  @Column('text', { nullable: true }) declineReason!: string | null;
  @Column('timestamptz', { nullable: true }) acceptedAt!: Date | null;
  /** Hides the trip from its driver, also once it has been cancelled. */
  @Column('timestamptz', { nullable: true }) declinedAt!: Date | null;
  @Column('timestamptz', { nullable: true }) finishedAt!: Date | null;
  @Column('timestamptz') updatedAt!: Date;
}

/** One row for each driver who was ever offered the trip. */
@Entity('trip_holders')
export class TripHolderEntity {
  @PrimaryColumn('uuid') tripId!: string;
  @PrimaryColumn('uuid') userId!: string;
  @Column('integer', { nullable: true }) acceptedAssignment!: number | null;
  /** Where the trip last changed in this driver's feed. */
  @Column('bigint') feedVersion!: number;
}
