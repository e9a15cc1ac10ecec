export interface SamplePlace {
  address: string;
  city: string;
  lat: number;
  lng: number;
}

const at = (
  address: string,
  lat: number,
  lng: number,
  city = 'Chicago',
): SamplePlace => ({ address, city, lat, lng });

export const PLACES = {
  midway: at('Midway Airport, Arrivals Door 3', 41.7883, -87.7417),
  langham: at('The Langham, 330 N Wabash Ave', 41.8886, -87.6272),
  willis: at('Willis Tower, 233 S Wacker Dr', 41.8789, -87.6367),
  unionStation: at('Union Station, 225 S Canal St', 41.8787, -87.6396),
  mcCormick: at('McCormick Place, 2301 S King Dr', 41.8517, -87.6187),
  drake: at('The Drake, 140 E Walton Pl', 41.9003, -87.6234),
  lyric: at('Lyric Opera, 20 N Wacker Dr', 41.8826, -87.6371),
  lincolnPark: at('2550 N Lakeview Ave', 41.9291, -87.6408),
  hydePark: at('Booth School, 5807 S Woodlawn Ave', 41.7891, -87.5963),
  fulton: at('1000 W Fulton Market', 41.8868, -87.6523),
  oakPark: at('951 Chicago Ave', 41.8942, -87.7994, 'Oak Park'),
  cicero: at('5400 W Cermak Rd', 41.8511, -87.7588, 'Cicero'),
};

export const GARAGE = { lat: 41.8671, lng: -87.6663 };
