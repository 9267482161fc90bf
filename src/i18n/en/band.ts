export const band = {
  monitor: {
    channelName: 'Band connection',
    title: 'Staying in touch with your band',
    body: 'Ritulaya keeps syncing while the app is closed.',
  },
} as const;
