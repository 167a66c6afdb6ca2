export const onboarding = {
  continue: 'Continue',
  progress: 'Step {{step}} of {{stepCount}}',
  board: {
    title: 'Every free table,\non one board',
    message: 'We check the tents’ own booking pages day and night, so you don’t have to.',
  },
  alerts: {
    title: 'Be the first\nto know',
    message:
      'Set an alert for a tent, a day or a time of day. When a table comes free, you hear within seconds.',
  },
  independence: {
    title: 'You book\nwith the tent',
    message:
      'We’re independent of the city and the tents, and we don’t book or resell. One tap opens the tent’s official page.',
    crashReporting: 'The app sends anonymous crash reports. You can turn that off in Settings.',
  },
  permission: {
    title: 'Free tables\ngo fast',
    message: 'Allow notifications so that your alerts can reach you. We send nothing else.',
    allow: 'Allow notifications',
    skip: 'Not now',
  },
  example: {
    alertName: 'Saturday with friends',
    alertSummary: '{{tentName}} · evening',
    notificationTitle: 'Table free: {{tentName}}',
    eveningTable: 'Sat · evening · instant',
    middayTable: 'Sun · midday · on request',
    now: 'now',
    officialPage: 'The tent’s official page',
  },
} as const;
