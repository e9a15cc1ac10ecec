export const AIRLINES = [
  { iata: 'AA', icao: 'AAL', name: 'American Airlines' },
  { iata: 'B6', icao: 'JBU', name: 'JetBlue' },
  { iata: 'BA', icao: 'BAW', name: 'British Airways' },
  { iata: 'DL', icao: 'DAL', name: 'Delta' },
  { iata: 'UA', icao: 'UAL', name: 'United' },
  { iata: 'WN', icao: 'SWA', name: 'Southwest' },
  { iata: '9W', icao: 'JAI', name: 'Jet Airways' },
];

export const findAirline = (
  code: string,
): (typeof AIRLINES)[number] | undefined =>
  AIRLINES.find(({ iata, icao }) => code === iata || code === icao);

const airport = (
  icao: string,
  name: string,
  city: string,
  timezone: string,
) => ({
  icao,
  name,
  city,
  timezone,
});

export const AIRPORTS = {
  MDW: airport('KMDW', 'Chicago Midway Intl', 'Chicago', 'America/Chicago'),
  MKE: airport(
    'KMKE',
    'Milwaukee Mitchell Intl',
    'Milwaukee',
    'America/Chicago',
  ),
  LGA: airport('KLGA', 'LaGuardia', 'New York', 'America/New_York'),
  DEN: airport('KDEN', 'Denver Intl', 'Denver', 'America/Denver'),
  ATL: airport(
    'KATL',
    'Hartsfield-Jackson Intl',
    'Atlanta',
    'America/New_York',
  ),
  LAX: airport(
    'KLAX',
    'Los Angeles Intl',
    'Los Angeles',
    'America/Los_Angeles',
  ),
};
export type AirportCode = keyof typeof AIRPORTS;

/** Gate to gate, to or from Midway. */
export const ROUTES: [[AirportCode, number], ...[AirportCode, number][]] = [
  ['LGA', 150],
  ['DEN', 140],
  ['ATL', 120],
  ['LAX', 240],
];
