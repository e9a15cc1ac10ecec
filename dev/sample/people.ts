import type { UserInput } from '@landau/contract';

export const SAMPLE_PASSWORD = 'lakeshore-drive';

export interface SamplePerson extends UserInput {
  id: string;
  about: string;
}

const person = (
  number: number,
  fullName: string,
  about: string,
  standing: Partial<UserInput> = {},
): SamplePerson => ({
  id: `5a3b1e00-0000-4000-8000-00000000000${number}`,
  fullName,
  about,
  email: `${fullName.split(' ')[0]?.toLowerCase()}@example.com`,
  phone: `(312) 555-011${number}`,
  role: 'driver',
  canViewCharges: false,
  active: true,
  ...standing,
});

export const PEOPLE = {
  driver: person(1, 'Dana Okafor', 'Driver'),
  permitted: person(2, 'Marcus Bell', 'Driver who may charge', {
    canViewCharges: true,
  }),
  manager: person(3, 'Priya Raman', 'Manager', { role: 'manager' }),
  inactive: person(4, 'Walter Novak', 'Disabled account', { active: false }),
  newcomer: person(5, 'Sofia Reyes', 'New, with no trips'),
};

export const COMPANY = {
  name: 'Lakeshore Livery',
  dispatchPhone: '(312) 555-0100',
  country: 'US',
};

export const TEMPLATES = [
  "I'm on my way, ETA {eta} min",
  'Your driver has arrived!',
  "I'm at {pickupPlace}",
  'Hello {passengerName}, this is {driverName}. Look for the {vehicle}.',
];
