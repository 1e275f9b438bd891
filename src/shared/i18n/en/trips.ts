export const trips = {
  title: 'Saved trips',
  save: 'Save trip',
  saveTitle: 'Name this trip',
  renameTitle: 'Rename trip',
  route: '{{origin}} to {{destination}}',
  defaultName: 'To {{destination}}',
  nearStop: 'Near {{stop}}',
  savedLocation: 'Saved location',
  deleteMessage: 'It is removed from your saved trips.',
  saved: 'Trip saved: {{name}}',
  limit: 'You have {{limit}} saved trips, the most Mynah keeps. Delete one to save another.',
  loadFailed: 'Your saved trips could not be opened',
  spoken: {
    openHint: 'Plans this trip',
  },
} as const;
