import { CompanyEntity } from './modules/accounts/company.entity';
import {
  DeviceTokenEntity,
  MailedCodeEntity,
  RefreshTokenEntity,
  SignInEntity,
} from './modules/accounts/sign-in.entity';
import { PhotoEntity, UserEntity } from './modules/accounts/user.entity';
import { AlertEntity } from './modules/alerts/alert.entity';
import {
  ExtrasEntity,
  FareEntity,
  PaymentEntity,
} from './modules/charges/charges.entity';
import { FlightWatchEntity } from './modules/flights/flight-watch.entity';
import {
  MessageLogEntity,
  TemplateEntity,
} from './modules/messages/message.entity';
import { PositionEntity } from './modules/positions/position.entity';
import {
  LogEntryEntity,
  ProblemEntity,
  SignatureEntity,
} from './modules/trip-log/trip-log.entity';
import { TripEntity, TripHolderEntity } from './modules/trips/trip.entity';

export const entities = [
  AlertEntity,
  CompanyEntity,
  DeviceTokenEntity,
  ExtrasEntity,
  FareEntity,
  FlightWatchEntity,
  LogEntryEntity,
  MailedCodeEntity,
  MessageLogEntity,
  PaymentEntity,
  PhotoEntity,
  PositionEntity,
  ProblemEntity,
  RefreshTokenEntity,
  SignatureEntity,
  SignInEntity,
  TemplateEntity,
  TripEntity,
  TripHolderEntity,
  UserEntity,
];
