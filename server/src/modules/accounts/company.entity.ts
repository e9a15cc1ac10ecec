import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('companies')
export class CompanyEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('text', { nullable: true }) logoUrl!: string | null;
  @Column('char', { length: 3 }) currency!: string;
  @Column('char', { length: 2 }) country!: string;
  @Column('text', { nullable: true }) dispatchPhone!: string | null;
  @Column('text') apiKeyHash!: string;
}
