import { RAIL_STATIONS, type RailStation, type RailStationName } from './railStations';

export type RailLineId = 'NSL' | 'EWL' | 'NEL' | 'CCL' | 'DTL' | 'TEL';

/** The stations that one train calls at, in order. Trains run in both directions. */
export interface RailRoute {
  stations: readonly RailStation[];
  /** A circular route continues from its last station to its first, and has no terminus. */
  isCircular: boolean;
}

export interface RailLine {
  id: RailLineId;
  routes: readonly RailRoute[];
}

function createRoute(
  stationNames: readonly RailStationName[],
  { isCircular } = { isCircular: false },
): RailRoute {
  const stations = stationNames.flatMap(
    (name) => RAIL_STATIONS.find((station) => station.name === name) ?? [],
  );
  return { stations, isCircular };
}

/** The section that both Circle Line routes serve. */
const CIRCLE_LINE_SHARED_SECTION: readonly RailStationName[] = [
  'Promenade',
  'Nicoll Highway',
  'Stadium',
  'Mountbatten',
  'Dakota',
  'Paya Lebar',
  'MacPherson',
  'Tai Seng',
  'Bartley',
  'Serangoon',
  'Lorong Chuan',
  'Bishan',
  'Marymount',
  'Caldecott',
  'Botanic Gardens',
  'Farrer Road',
  'Holland Village',
  'Buona Vista',
  'one-north',
  'Kent Ridge',
  'Haw Par Villa',
  'Pasir Panjang',
  'Labrador Park',
  'Telok Blangah',
  'HarbourFront',
  'Keppel',
  'Cantonment',
  'Prince Edward Road',
];

export const RAIL_LINES: readonly RailLine[] = [
  {
    id: 'NSL',
    routes: [
      createRoute([
        'Jurong East',
        'Bukit Batok',
        'Bukit Gombak',
        'Choa Chu Kang',
        'Yew Tee',
        'Kranji',
        'Marsiling',
        'Woodlands',
        'Admiralty',
        'Sembawang',
        'Canberra',
        'Yishun',
        'Khatib',
        'Yio Chu Kang',
        'Ang Mo Kio',
        'Bishan',
        'Braddell',
        'Toa Payoh',
        'Novena',
        'Newton',
        'Orchard',
        'Somerset',
        'Dhoby Ghaut',
        'City Hall',
        'Raffles Place',
        'Marina Bay',
        'Marina South Pier',
      ]),
    ],
  },
  {
    id: 'EWL',
    routes: [
      createRoute([
        'Pasir Ris',
        'Tampines',
        'Simei',
        'Tanah Merah',
        'Bedok',
        'Kembangan',
        'Eunos',
        'Paya Lebar',
        'Aljunied',
        'Kallang',
        'Lavender',
        'Bugis',
        'City Hall',
        'Raffles Place',
        'Tanjong Pagar',
        'Outram Park',
        'Tiong Bahru',
        'Redhill',
        'Queenstown',
        'Commonwealth',
        'Buona Vista',
        'Dover',
        'Clementi',
        'Jurong East',
        'Chinese Garden',
        'Lakeside',
        'Boon Lay',
        'Pioneer',
        'Joo Koon',
        'Gul Circle',
        'Tuas Crescent',
        'Tuas West Road',
        'Tuas Link',
      ]),
      createRoute(['Tanah Merah', 'Expo', 'Changi Airport']),
    ],
  },
  {
    id: 'NEL',
    routes: [
      createRoute([
        'HarbourFront',
        'Outram Park',
        'Chinatown',
        'Clarke Quay',
        'Dhoby Ghaut',
        'Little India',
        'Farrer Park',
        'Boon Keng',
        'Potong Pasir',
        'Woodleigh',
        'Serangoon',
        'Kovan',
        'Hougang',
        'Buangkok',
        'Sengkang',
        'Punggol',
        'Punggol Coast',
      ]),
    ],
  },
  {
    id: 'CCL',
    routes: [
      createRoute([...CIRCLE_LINE_SHARED_SECTION, 'Marina Bay', 'Bayfront'], { isCircular: true }),
      createRoute(['Dhoby Ghaut', 'Bras Basah', 'Esplanade', ...CIRCLE_LINE_SHARED_SECTION]),
    ],
  },
  {
    id: 'DTL',
    routes: [
      createRoute([
        'Bukit Panjang',
        'Cashew',
        'Hillview',
        'Hume',
        'Beauty World',
        'King Albert Park',
        'Sixth Avenue',
        'Tan Kah Kee',
        'Botanic Gardens',
        'Stevens',
        'Newton',
        'Little India',
        'Rochor',
        'Bugis',
        'Promenade',
        'Bayfront',
        'Downtown',
        'Telok Ayer',
        'Chinatown',
        'Fort Canning',
        'Bencoolen',
        'Jalan Besar',
        'Bendemeer',
        'Geylang Bahru',
        'Mattar',
        'MacPherson',
        'Ubi',
        'Kaki Bukit',
        'Bedok North',
        'Bedok Reservoir',
        'Tampines West',
        'Tampines',
        'Tampines East',
        'Upper Changi',
        'Expo',
        'Xilin',
        'Sungei Bedok',
      ]),
    ],
  },
  {
    id: 'TEL',
    routes: [
      createRoute([
        'Woodlands North',
        'Woodlands',
        'Woodlands South',
        'Springleaf',
        'Lentor',
        'Mayflower',
        'Bright Hill',
        'Upper Thomson',
        'Caldecott',
        'Stevens',
        'Napier',
        'Orchard Boulevard',
        'Orchard',
        'Great World',
        'Havelock',
        'Outram Park',
        'Maxwell',
        'Shenton Way',
        'Marina Bay',
        'Gardens by the Bay',
        'Tanjong Rhu',
        'Katong Park',
        'Tanjong Katong',
        'Marine Parade',
        'Marine Terrace',
        'Siglap',
        'Bayshore',
        'Bedok South',
        'Sungei Bedok',
      ]),
    ],
  },
];

/** The lines that call at `station`, in the order of `RAIL_LINES`. */
export function getStationLineIds(station: RailStation): RailLineId[] {
  return RAIL_LINES.filter((line) =>
    line.routes.some((route) => route.stations.some(({ name }) => name === station.name)),
  ).map((line) => line.id);
}
