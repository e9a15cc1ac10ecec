import type { Booking, Company } from '@landau/contract';

export type Brand = Pick<Company, 'name' | 'logoUrl'>;

/** The passenger's company or else the operator, and never one's name with the other's logo. */
export const signBrand = (trip: Booking, operator: Brand): Brand =>
  trip.passengerCompany
    ? { name: trip.passengerCompany, logoUrl: trip.passengerCompanyLogoUrl }
    : operator;
