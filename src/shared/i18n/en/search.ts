export const search = {
  placeholder: 'Stop code, road or name',
  shortPlaceholder: 'Search',
  clear: 'Clear search',
  loading: 'Getting search ready',
  resultCount_one: '1 stop found',
  resultCount_other: '{{count}} stops found',
  truncatedCount: 'Best {{count}} stops shown',
  nextStop: 'Next stop {{stop}}',
  moreServices: '+{{count}}',
  unknownCode: {
    title: 'No stop has the code {{digits}}',
    message: 'Check the 5 digits, or search by road or name.',
  },
  shortCode: {
    title: '{{digits}} is too short for a stop code',
    message: 'A stop code has 5 digits and may start with 0.',
  },
  longCode: {
    title: 'That is too long for a stop code',
    message: 'A stop code has 5 digits. Postal codes cannot be searched.',
  },
  busNumber: {
    title: 'Search finds stops, not buses',
    message: 'Find a stop by its code, road or name, then choose the bus.',
  },
  noMatch: {
    title: 'No stop found',
    message: 'Search by 5-digit stop code, road or stop name.',
  },
  spoken: {
    field: 'Search by stop code, road or name',
    distance: '{{stop}}, {{distance}} away',
    manyServices: '{{count}} buses, including {{services}}',
    services_one: 'Bus {{services}}',
    services_other: 'Buses {{services}}',
  },
} as const;
