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
    limit: 'Du hast schon {{maxCount}} Alarme. Lösche zuerst einen.',
  },
  connectionRequired: {
    retryFailed: 'Immer noch keine Verbindung',
    title: 'Dafür brauchst du Internet',
    message: 'Zelte und Festtage müssen einmal geladen werden. Danach geht das auch offline.',
  },
};
