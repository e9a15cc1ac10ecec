import { createLazyComponent } from '../shared/lazy-component';

// Preloaded in this order.
export const TripDetailScreen = createLazyComponent(
  async () =>
    (await import('../modules/workday/screens/trip-detail/trip-detail.screen'))
      .TripDetailScreen,
);
export const TripLogScreen = createLazyComponent(
  async () =>
    (await import('../modules/trip-log/screens/trip-log/trip-log.screen'))
      .TripLogScreen,
);
export const SignatureScreen = createLazyComponent(
  async () =>
    (await import('../modules/trip-log/screens/signature/signature.screen'))
      .SignatureScreen,
);
export const UnsentWorkScreen = createLazyComponent(
  async () =>
    (await import('../modules/trip-log/screens/unsent-work/unsent-work.screen'))
      .UnsentWorkScreen,
);
export const NavigateScreen = createLazyComponent(
  async () =>
    (await import('../modules/directions/screens/navigate/navigate.screen'))
      .NavigateScreen,
);
export const MessageScreen = createLazyComponent(
  async () =>
    (await import('../modules/messages/screens/message/message.screen'))
      .MessageScreen,
);
export const GreetSignScreen = createLazyComponent(
  async () =>
    (await import('../modules/greet-sign/screens/greet-sign/greet-sign.screen'))
      .GreetSignScreen,
);
export const FlightStatusScreen = createLazyComponent(
  async () =>
    (
      await import('../modules/flights/screens/flight-status/flight-status.screen')
    ).FlightStatusScreen,
);
export const AlertsScreen = createLazyComponent(
  async () =>
    (await import('../modules/alerts/screens/alerts/alerts.screen'))
      .AlertsScreen,
);
export const ReservationDetailScreen = createLazyComponent(
  async () =>
    (
      await import('../modules/alerts/screens/reservation-detail/reservation-detail.screen')
    ).ReservationDetailScreen,
);
export const ProfileScreen = createLazyComponent(
  async () =>
    (await import('../modules/profile/screens/profile/profile.screen'))
      .ProfileScreen,
);
export const EditProfileScreen = createLazyComponent(
  async () =>
    (
      await import('../modules/profile/screens/edit-profile/edit-profile.screen')
    ).EditProfileScreen,
);
export const ChangePasswordScreen = createLazyComponent(
  async () =>
    (
      await import('../modules/profile/screens/change-password/change-password.screen')
    ).ChangePasswordScreen,
);
