export const storage = {
  saveFailed: 'Couldn’t save on this phone',
  saveFailedHint: 'Free up some storage, or your latest changes are lost when the app closes.',
  newerVersion: 'Your alerts were saved by a newer version. Update the app to use them.',
} as const;
