// The counts and the season arrive as finished text in the feed summary. These texts are needed without one.
export const widget = {
  smallName: 'Free tables',
  mediumName: 'Free tables by day',
  description: 'See how many tables are free right now.',
  noDataCaption: 'No data yet',
  noDataTitle: 'Tap to load tables',
} as const;
