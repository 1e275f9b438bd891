export const sync = {
  phase: { stops: 'Downloading bus stops', routes: 'Downloading bus routes' },
  percent: '{{percent}}%',
  downloadingTitle: 'Getting every bus stop',
  downloadingMessage: 'Detect already works while you wait.',
  loading: 'Loading bus stops',
  noData: 'No stop data',
  notDownloaded: 'Stop data not downloaded — connect and retry.',
  ready: '{{stopCount}} bus stops ready',
  failure: {
    missingKey: 'This copy of Mynah has no LTA key, so it cannot get bus data. Detect still works.',
    offline: 'Your phone is offline.',
    timeout: 'LTA took too long to answer.',
    rateLimited: 'LTA is busy. Try again in a minute.',
    unavailable: 'LTA is not answering right now.',
    incomplete: 'LTA sent incomplete data.',
    storage: 'The stop data could not be saved. Free some space on your phone.',
  },
  spoken: {
    started: 'Downloading bus stops and routes',
    progress: '{{percent}} percent downloaded',
  },
} as const;
