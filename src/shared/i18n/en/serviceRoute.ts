export const serviceRoute = {
  otherDirection: 'Other direction',
  yourStop: 'Your stop',
  hours: 'Today {{firstBus}} to {{lastBus}}',
  singleTrip: 'Today at {{time}} only',
  noServiceToday: 'No buses today',
  morningTime: '{{time}}\u00A0am',
  eveningTime: '{{time}}\u00A0pm',
  title: 'Bus {{service}}',
  unknown: 'Route not available',
  unknownMessage:
    'Your stop data does not have this bus at this stop. You can refresh it in Settings.',
  spoken: {
    stop: '{{stop}}, {{position}} of {{total}}',
    yourStop: '{{stop}}, your stop, {{position}} of {{total}}',
  },
} as const;
