export const onboarding = {
  title: 'Mynah reads your bus number aloud',
  camera: {
    title: 'Camera is optional',
    message: 'It reads bus numbers. Pictures never leave your phone.',
  },
  location: {
    title: 'Location is optional',
    message: 'It finds stops near you. You can search instead.',
  },
  continue: 'Continue',
} as const;
