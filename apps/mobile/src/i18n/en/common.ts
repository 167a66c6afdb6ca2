export const common = {
  appName: 'Festival Tables',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Retry',
  tabs: { board: 'Board', alerts: 'Alerts', settings: 'Settings' },
  notFound: {
    title: 'This link leads nowhere',
    message: 'It may be old or mistyped. Every free table is on the board.',
    openBoard: 'Go to the board',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your alerts are safe. Please try again.',
  },
} as const;
