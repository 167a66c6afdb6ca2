export const feed = {
  age: {
    now: 'just now',
    minutes: '{{minutes}} min ago',
    hours: '{{hours}} h ago',
    days_one: '{{count}} day ago',
    days_other: '{{count}} days ago',
  },
} as const;
