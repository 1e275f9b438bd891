import type { BusStop } from '../../../src/entities/stop/model/busStop';

type StopEntry = [code: string, description: string, roadName: string, lat: number, lng: number];

const INTERCHANGE_TABLE: StopEntry[] = [
  ['84009', 'Bedok Int', 'Bedok Nth Dr', 1.3247, 103.929],
  ['54009', 'Ang Mo Kio Int', 'Ang Mo Kio Ave 8', 1.3695, 103.8485],
  ['53009', 'Bishan Int', 'Bishan St 13', 1.3503, 103.85],
  ['22009', 'Boon Lay Int', 'Jurong West Ctrl 3', 1.3394, 103.7055],
  ['43009', 'Bt Batok Int', 'Bt Batok Ctrl', 1.3498, 103.751],
  ['10009', 'Bt Merah Int', 'Bt Merah Ctrl', 1.282, 103.817],
  ['45009', 'Bt Panjang Int', 'Jelebu Rd', 1.378, 103.763],
  ['99009', 'Changi Village Ter', 'Changi Village Rd', 1.389, 103.988],
  ['44009', 'Choa Chu Kang Int', 'Choa Chu Kang Loop', 1.386, 103.7455],
  ['17009', 'Clementi Int', 'Clementi Ave 3', 1.315, 103.7642],
  ['82009', 'Eunos Int', 'Eunos Rd 2', 1.319, 103.902],
  ['14009', 'HarbourFront Int', 'Seah Im Rd', 1.2668, 103.82],
  ['64009', 'Hougang Ctrl Int', 'Hougang Ctrl', 1.3708, 103.893],
  ['24009', 'Joo Koon Int', 'Joo Koon Circle', 1.327, 103.678],
  ['28009', 'Jurong East Int', 'Jurong Gateway Rd', 1.3335, 103.7415],
  ['05009', 'Kampong Bahru Ter', 'Spooner Rd', 1.276, 103.834],
  ['77009', 'Pasir Ris Int', 'Pasir Ris Dr 3', 1.3737, 103.9497],
  ['65009', 'Punggol Int', 'Punggol Pl', 1.404, 103.9025],
  ['58009', 'Sembawang Int', 'Sembawang Vista', 1.448, 103.8195],
  ['67009', 'Sengkang Int', 'Sengkang Sq', 1.3912, 103.8962],
  ['66009', 'Serangoon Int', 'Serangoon Ave 2', 1.3508, 103.8725],
  ['75009', 'Tampines Int', 'Tampines Ctrl 1', 1.354, 103.943],
  ['52009', 'Toa Payoh Int', 'Lor 6 Toa Payoh', 1.332, 103.8478],
  ['25009', 'Tuas Ter', 'Tuas West Dr', 1.341, 103.639],
  ['46009', 'Woodlands Int', 'Woodlands Sq', 1.437, 103.7865],
  ['59009', 'Yishun Int', 'Yishun Ave 2', 1.4285, 103.836],
];

const DOWNTOWN_TABLE: StopEntry[] = [
  ['04222', 'Clarke Quay Stn Exit E', 'Eu Tong Sen St', 1.2884, 103.8463],
  ['04223', 'Old Hill St Police Stn', 'Hill St', 1.291, 103.8483],
  ['04143', 'Stamford Ct', 'Hill St', 1.294, 103.8503],
  ['01012', 'Hotel Grand Pacific', 'Victoria St', 1.29685, 103.85254],
  ['01013', "St. Joseph's Ch", 'Victoria St', 1.298, 103.8534],
  ['01112', 'Opp Bugis Stn Exit C', 'Victoria St', 1.3002, 103.8552],
  ['01113', 'Bugis Stn Exit A', 'Victoria St', 1.3009, 103.856],
  ['01121', 'Stamford Pr Sch', 'Victoria St', 1.3033, 103.8583],
  ['01211', 'Opp Blk 461', 'Victoria St', 1.3054, 103.8605],
  ['01311', 'Lavender Stn Exit B', 'Kallang Rd', 1.3078, 103.863],
  ['01319', 'Lavender Stn Exit A', 'Kallang Rd', 1.3075, 103.8633],
  ['01219', 'Blk 461', 'Victoria St', 1.3052, 103.8608],
  ['01129', 'Opp Stamford Pr Sch', 'Victoria St', 1.3031, 103.8586],
  ['01119', 'Bugis Stn Exit B', 'Victoria St', 1.3004, 103.856],
  ['01019', 'Bras Basah Cplx', 'Victoria St', 1.2965, 103.853],
  ['04151', 'Cath of The Good Shepherd', 'Victoria St', 1.2949, 103.8513],
  ['04229', 'Opp Old Hill St Police Stn', 'Hill St', 1.2908, 103.8486],
  ['04239', 'Opp Clarke Quay Stn', 'New Bridge Rd', 1.2881, 103.8467],
  ['01039', 'Bugis Cube', 'Nth Bridge Rd', 1.2985, 103.8558],
  ['01029', 'Opp Natl Lib', 'Nth Bridge Rd', 1.2965, 103.8546],
  ['02049', 'Raffles Hotel', 'Bras Basah Rd', 1.2943, 103.8539],
  ['08057', 'Dhoby Ghaut Stn Exit B', 'Orchard Rd', 1.2992, 103.846],
  ['04179', 'Bras Basah Stn Exit A', 'Bras Basah Rd', 1.2969, 103.8508],
  ['02089', 'Suntec Convention Ctr', 'Raffles Blvd', 1.2927, 103.8572],
  ['01621', 'Shaw Twr', 'Middle Rd', 1.2962, 103.857],
  ['01631', 'Aft Queen St', 'Middle Rd', 1.2994, 103.8529],
  ['07531', 'Rochor Stn', 'Rochor Canal Rd', 1.3034, 103.8524],
  ['07011', 'Peace Ctr', 'Selegie Rd', 1.3014, 103.8496],
  ['03059', 'One Raffles Quay', 'Raffles Quay', 1.2812, 103.8516],
  ['03129', 'UIC Bldg', 'Shenton Way', 1.278, 103.8497],
  ['03219', 'Opp MAS Bldg', 'Shenton Way', 1.2752, 103.8477],
  ['03009', 'Shenton Way Ter', 'Shenton Way', 1.2724, 103.8465],
  ['03111', 'Aft Capital Twr', 'Robinson Rd', 1.2775, 103.8478],
  ['03071', 'Opp Lau Pa Sat', 'Robinson Rd', 1.2808, 103.8498],
];

function createStop([code, description, roadName, lat, lng]: StopEntry): BusStop {
  return { code, description, roadName, lat, lng };
}

export const INTERCHANGES: readonly BusStop[] = INTERCHANGE_TABLE.map(createStop);
const FIXED_STOPS = [...INTERCHANGES, ...DOWNTOWN_TABLE.map(createStop)];

export function getFixedStop(code: string): BusStop {
  const stop = FIXED_STOPS.find((candidate) => candidate.code === code);
  if (!stop) throw new RangeError(`No fixed stop has code ${code}`);
  return stop;
}
