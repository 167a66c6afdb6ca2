import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  appName: 'Festival Tables',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  retry: 'Erneut versuchen',
  tabs: { board: 'Tische', alerts: 'Alarme', settings: 'Einstellungen' },
  notFound: {
    title: 'Dieser Link führt ins Leere',
    message: 'Vielleicht ist er alt oder vertippt. Alle freien Tische findest du in der Übersicht.',
    openBoard: 'Zur Übersicht',
  },
  crash: {
    title: 'Da ist etwas schiefgelaufen',
    message: 'Deine Alarme bleiben erhalten. Bitte versuch es noch einmal.',
  },
};
