import type { ChargeItem, Payment } from '@landau/contract';
import type { TripInput } from '@landau/contract/platform';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Kept apart from the trip, so that no read of a trip can carry a fare. */
@Entity('fares')
export class FareEntity {
  @PrimaryColumn('uuid') tripId!: string;
  @Column('jsonb') chargeItems!: ChargeItem[];
  @Column('integer') prepaidMinor!: number;
  @Column('jsonb', { nullable: true }) card!: TripInput['card'];
}

/** Only the row of the trip's present driver counts. */
@Entity('trip_extras')
export class ExtrasEntity {
  @PrimaryColumn('uuid') tripId!: string;
  @PrimaryColumn('uuid') driverId!: string;
  @Column('integer') waitMinutes!: number;
  @Column('integer') tollsMinor!: number;
  @Column('integer') parkingMinor!: number;
  @Column('text', { nullable: true }) note!: string | null;
}

@Entity('payments')
export class PaymentEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') companyId!: string;
  @Column('uuid') tripId!: string;
  @Column('integer') amountMinor!: number;
  @Column('char', { length: 3 }) currency!: string;
  @Column('text') cardReference!: string;
  @Column('text') cardLast4!: string;
  @Column('text') status!: Payment['status'];
  @Column('text', { nullable: true }) failureReason!: string | null;
  @Column('integer') tries!: number;
  @Column('uuid') idempotencyKey!: string;
  @Column('uuid') createdBy!: string;
  @Column('timestamptz') createdAt!: Date;
}
