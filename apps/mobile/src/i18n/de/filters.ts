import type { filters as english } from '../en/filters';
import type { Translation } from '../translation';

export const filters: Translation<typeof english> = {
  title: 'Filter',
  reset: 'Zurücksetzen',
  days: 'Tage',
  weekends: 'Wochenenden',
  clearDays: 'Tage abwählen',
  timeOfDay: 'Tageszeit',
  booking: 'Buchung',
  tents: 'Zelte',
  allTents: 'Alle',
  apply: 'Anwenden',
  tableCount_one: '{{count}} Tisch',
  tableCount_other: '{{count}} Tische',
  saveAsAlert: 'Alarm anlegen',
  alertCreated: 'Alarm angelegt',
  errors: {
    empty: 'Wähle mindestens ein Zelt, einen Tag oder eine Tageszeit',
    duplicate: 'Diesen Alarm hast du schon',
    limit: 'Mehr als {{maxCount}} Alarme gehen nicht. Lösche einen, um Platz zu schaffen.',
  },
  connectionRequired: {
    title: 'Dafür brauchst du Internet',
    message: 'Zelte und Festtage müssen einmal geladen werden. Danach geht das auch offline.',
  },
};
