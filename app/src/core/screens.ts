import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = {
  Offered: undefined;
  Upcoming: undefined;
  Past: undefined;
};

export type OnTrip = { tripId: string };

/** A number is a stop, counted from 0. */
export type PlaceKey = 'pickup' | 'dropoff' | number;

export type StackParams = {
  SignIn: undefined;
  ResetPassword: { email: string };
  TripList: NavigatorScreenParams<TabParams> | undefined;
  TripDetail: OnTrip;
  TripLog: OnTrip;
  Signature: OnTrip;
  UnsentWork: undefined;
  /** With no target, the next one. */
  Navigate: OnTrip & { target?: PlaceKey };
  Message: OnTrip;
  GreetSign: OnTrip;
  FlightStatus: OnTrip;
  Alerts: undefined;
  ReservationDetail: OnTrip;
  Profile: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
};

export type ScreenName = keyof StackParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  StackParams,
  Name
>;
export type StackNavigation = NativeStackNavigationProp<StackParams>;

/** A passenger sees these, so no banner or toast appears over them. */
export const PASSENGER_SCREENS: readonly string[] = [
  'Signature',
  'GreetSign',
] satisfies ScreenName[];
