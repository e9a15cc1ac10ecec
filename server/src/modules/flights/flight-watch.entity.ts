import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Announced } from './flight-news';

/** What a trip's driver has heard of its flight. */
@Entity('flight_watches')
export class FlightWatchEntity {
  @PrimaryColumn('uuid') tripId!: string;
  @Column('integer') assignment!: number;
  @Column('text', { nullable: true }) legId!: string | null;
  @Column('jsonb', { nullable: true }) announced!: Announced | null;
  /** Of the result last compared, so that an older one is never taken for news. */
  @Column('timestamptz', { nullable: true }) fetchedAt!: Date | null;
  /** Sums up what an open screen should follow, though it is not worth an alert. */
  @Column('text') glance!: string;
}
