import type { ProblemKind, Signature, Stage } from '@landau/contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';

abstract class PlacedReport {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') tripId!: string;
  @Column('uuid') driverId!: string;
  @Column('double precision', { nullable: true }) lat!: number | null;
  @Column('double precision', { nullable: true }) lng!: number | null;
}

@Entity('log_entries')
export class LogEntryEntity extends PlacedReport {
  @Column('integer') assignment!: number;
  @Column('text') stage!: Stage;
  @Column('timestamptz') recordedAt!: Date;
  @Column('timestamptz') receivedAt!: Date;
  @Column('double precision', { nullable: true }) accuracyM!: number | null;
  @Column('boolean') offline!: boolean;
  @Column('boolean') lowAccuracy!: boolean;
  @Column('boolean') evidenceOnly!: boolean;
}

/** Its trip, time and place are those of its drop-off entry. */
@Entity('signatures')
export class SignatureEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') entryId!: string;
  @Column('text') signerName!: string;
  @Column('text') signedBy!: Signature['signedBy'];
  @Column('text', { nullable: true }) reason!: string | null;
  @Column('bytea') image!: Buffer;
}

@Entity('problems')
export class ProblemEntity extends PlacedReport {
  @Column('text') kind!: ProblemKind;
  @Column('text', { nullable: true }) note!: string | null;
  @Column('timestamptz') reportedAt!: Date;
}
