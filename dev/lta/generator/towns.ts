import type { Coordinates } from '../../../src/shared/utils/geo';

export type LandUse = 'housing' | 'mixed' | 'industry';

export interface Town extends Coordinates {
  name: string;
  landUse: LandUse;
  roadNames: string[];
}

const TOWN_TABLE: [name: string, lat: number, lng: number, LandUse, roadNames: string][] = [
  ['Ang Mo Kio', 1.372, 103.848, 'housing', 'Yio Chu Kang Rd,Lentor Ave,Mayflower Dr'],
  ['Bedok', 1.327, 103.93, 'housing', 'New Upp Changi Rd,Chai Chee Rd,Bayshore Rd'],
  ['Bishan', 1.352, 103.845, 'housing', 'Marymount Rd,Sin Ming Ave,Braddell Rd'],
  ['Bt Batok', 1.353, 103.752, 'housing', 'Hillview Ave,Gombak Dr,Toh Tuck Rd'],
  ['Bt Merah', 1.284, 103.823, 'housing', 'Tiong Bahru Rd,Henderson Rd,Redhill Rd'],
  ['Bt Panjang', 1.38, 103.768, 'housing', 'Petir Rd,Senja Rd,Fajar Rd,Jelebu Rd'],
  ['Bt Timah', 1.333, 103.79, 'mixed', 'Dunearn Rd,Coronation Rd,Eng Neo Ave'],
  ['Changi', 1.35, 103.985, 'industry', 'Airport Blvd,Airline Rd,Alps Ave,Xilin Ave'],
  ['Chinatown', 1.283, 103.842, 'mixed', 'Outram Rd,Havelock Rd,Cantonment Rd,Keppel Rd'],
  ['Choa Chu Kang', 1.388, 103.745, 'housing', 'Teck Whye Ave,Keat Hong Link,Brickland Rd'],
  ['Clementi', 1.315, 103.765, 'housing', 'West Coast Rd,Ulu Pandan Rd,Sunset Way'],
  ['Eunos', 1.328, 103.903, 'housing', 'Ubi Ave,Kaki Bt Ave,Changi Rd,Sims Ave'],
  ['Geylang', 1.319, 103.884, 'housing', 'Aljunied Rd,Guillemard Rd,MacPherson Rd'],
  ['Holland', 1.314, 103.8, 'mixed', 'Farrer Rd,Ghim Moh Rd,Leedon Rd'],
  ['Hougang', 1.368, 103.89, 'housing', 'Upp Serangoon Rd,Buangkok Dr,Kovan Rd'],
  ['Joo Koon', 1.321, 103.682, 'industry', 'Benoi Rd,Upp Jurong Rd,Pioneer Rd'],
  ['Jurong East', 1.335, 103.739, 'housing', 'Toh Guan Rd,Teban Gdns Rd,Boon Lay Way'],
  ['Jurong Port', 1.315, 103.718, 'industry', 'Penjuru Rd,Buroh St,Chin Bee Rd'],
  ['Jurong West', 1.345, 103.703, 'housing', 'Corporation Rd,Nanyang Ave,Yuan Ching Rd'],
  ['Kallang', 1.314, 103.865, 'housing', 'Bendemeer Rd,Boon Keng Rd,Kitchener Rd'],
  ['Katong', 1.303, 103.888, 'mixed', 'Mountbatten Rd,Tg Rhu Rd,Meyer Rd'],
  ['Kranji', 1.418, 103.755, 'industry', 'Sungei Kadut Ave,Mandai Rd,Turf Club Ave'],
  ['Loyang', 1.377, 103.977, 'industry', 'Netheravon Rd,Cranwell Rd,Hendon Rd'],
  ['Marina', 1.28, 103.859, 'mixed', 'Bayfront Ave,Central Blvd,Raffles Ave'],
  ['Marine Parade', 1.307, 103.912, 'mixed', 'East Coast Rd,Siglap Rd,Telok Kurau Rd'],
  ['Novena', 1.321, 103.838, 'mixed', 'Balestier Rd,Moulmein Rd,Whitley Rd'],
  ['Orchard', 1.303, 103.83, 'mixed', 'Tanglin Rd,River Valley Rd,Scotts Rd,Grange Rd'],
  ['Pasir Panjang', 1.286, 103.783, 'mixed', 'Kent Ridge Cres,Science Pk Dr,Harbour Dr'],
  ['Pasir Ris', 1.374, 103.947, 'housing', 'Elias Rd,New Loyang Link,Flora Dr'],
  ['Punggol', 1.404, 103.907, 'housing', 'Edgefield Plains,Sumang Walk,Northshore Dr'],
  ['Queenstown', 1.298, 103.8, 'housing', "C'wealth Ave,Alexandra Rd,Dover Rd"],
  ['Seletar', 1.403, 103.865, 'industry', 'West Camp Rd,Aerospace Dr,Piccadilly Rd'],
  ['Sembawang', 1.45, 103.82, 'housing', 'Canberra Rd,Gambas Ave,Wellington Circle'],
  ['Sengkang', 1.391, 103.89, 'housing', 'Compassvale Rd,Anchorvale Rd,Rivervale Dr'],
  ['Serangoon', 1.352, 103.871, 'housing', 'Bartley Rd,Boundary Rd,Chartwell Dr'],
  ['Simei', 1.335, 103.955, 'housing', 'Upp Changi Rd,Somapah Rd,Expo Dr'],
  ['Tampines', 1.354, 103.94, 'housing', 'Bedok Reservoir Rd,Tampines Ctrl'],
  ['Telok Blangah', 1.272, 103.812, 'housing', 'Depot Rd,Lower Delta Rd,Kampong Bahru Rd'],
  ['Tengah', 1.362, 103.728, 'housing', 'Plantation Cres,Bulim Ave'],
  ['Thomson', 1.38, 103.826, 'mixed', 'Upp Thomson Rd,Springleaf Ave,Tagore Dr'],
  ['Toa Payoh', 1.335, 103.853, 'housing', 'Kim Keat Ave,Potong Pasir Ave,Whampoa Dr'],
  ['Woodlands', 1.437, 103.788, 'housing', 'Marsiling Rd,Admiralty Rd,Riverside Rd'],
  ['Yishun', 1.425, 103.836, 'housing', 'Nee Soon Rd,Miltonia Cl,Sembawang Rd'],
];

export const TOWNS: readonly Town[] = TOWN_TABLE.map(([name, lat, lng, landUse, roadNames]) => ({
  name,
  lat,
  lng,
  landUse,
  roadNames: roadNames.split(','),
}));
