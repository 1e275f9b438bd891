export const serviceRoute = {
  otherDirection: 'Other direction',
  yourStop: 'Your stop',
  hours: 'Today {{firstBus}} to {{lastBus}}',
  singleTrip: 'Today at {{time}} only',
  noServiceToday: 'No buses today',
  morningTime: '{{time}} am',
  eveningTime: '{{time}} pm',
  title: 'Bus {{service}}',
  unknown: 'Route not available',
  unknownMessage: 'This bus is not in your stop data yet. You can refresh the data in Settings.',
  spoken: {
    stop: '{{stop}}, {{position}} of {{total}}',
    yourStop: '{{stop}}, your stop, {{position}} of {{total}}',
  },
} as const;
