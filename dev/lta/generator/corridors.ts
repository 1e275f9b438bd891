import { INTERCHANGES } from './fixedStops';

type ServiceEntry = [serviceNo: string, originCode: string, destinationCode: string];

/** A sequence of downtown stops in each direction, and the services that call at them. */
export interface Corridor {
  outboundCodes: string[];
  inboundCodes: string[];
  services: ServiceEntry[];
}

/** Two services from each of the 26 interchanges, which gives stop 03129 its 52. */
const SHENTON_WAY_SERVICES = INTERCHANGES.flatMap(({ code }, index): ServiceEntry[] => [
  [String(10 + 7 * index), code, '03009'],
  [code === '28009' ? '97e' : String(651 + index), code, '03009'],
]);

export const CORRIDORS: readonly Corridor[] = [
  {
    outboundCodes: ['04222', '04223', '04143', '01012', '01113', '01121', '01211', '01311'],
    inboundCodes: ['01319', '01219', '01129', '01119', '01019', '04151', '04229', '04239'],
    services: [
      ['2', '05009', '99009'],
      ['7', '17009', '84009'],
      ['12', '05009', '77009'],
      ['12e', '05009', '77009'],
      ['33', '10009', '84009'],
      ['61M', '10009', '82009'],
      ['190', '05009', '52009'],
      ['851', '10009', '59009'],
    ],
  },
  {
    outboundCodes: ['04222', '04223', '04143', '01012', '01113', '01121', '01211', '01311'],
    inboundCodes: ['01319', '01219', '01129', '01039', '01029', '02049', '04229', '04239'],
    services: [
      ['32', '14009', '84009'],
      ['960', '14009', '67009'],
      ['175', '17009', '82009'],
    ],
  },
  {
    outboundCodes: ['04222', '04223', '04143', '01013', '01112', '01121', '01211', '01311'],
    inboundCodes: ['01319', '01219', '01129', '01039', '01029', '02049', '04229', '04239'],
    services: [
      ['130', '05009', '54009'],
      ['133', '14009', '66009'],
      ['145', '14009', '52009'],
      ['197', '28009', '84009'],
      ['980', '05009', '58009'],
    ],
  },
  {
    outboundCodes: ['08057', '04179', '02049', '02089'],
    inboundCodes: ['01621', '01631', '07531', '07011'],
    services: [
      ['14', '17009', '84009'],
      ['16', '10009', '75009'],
      ['77', '43009', '82009'],
      ['147', '17009', '64009'],
    ],
  },
  {
    outboundCodes: ['03059', '03129', '03219'],
    inboundCodes: ['03111', '03071'],
    services: SHENTON_WAY_SERVICES,
  },
];
