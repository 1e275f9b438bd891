export const location = {
  locating: 'Finding your location',
  denied: {
    title: 'Location off — search by stop code or name.',
    message: 'To use where you are, allow location for Mynah.',
  },
  servicesOff: {
    title: 'Your phone’s location is switched off',
    message: 'Switch it on in your phone’s settings, or search by stop code or name.',
  },
  noFix: {
    title: 'Could not find your location',
    message: 'Try again in the open, or search by stop code or name.',
  },
  approximate: {
    title: 'Your location is approximate',
    message: 'Distances may be wrong. Check that precise location is on.',
  },
} as const;
