import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('message_templates')
export class TemplateEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') companyId!: string;
  @Column('integer') rank!: number;
  @Column('text') body!: string;
}

@Entity('message_logs')
export class MessageLogEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') tripId!: string;
  @Column('uuid') driverId!: string;
  @Column('text') body!: string;
  @Column('timestamptz') sentAt!: Date;
}
