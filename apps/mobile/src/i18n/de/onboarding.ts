import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof english> = {
  continue: 'Weiter',
  progress: 'Schritt {{step}} von {{stepCount}}',
  board: {
    title: 'Alle freien Tische\nauf einen Blick',
    message: 'Wir prüfen die Buchungsseiten der Zelte Tag und Nacht, damit du es nicht tun musst.',
  },
  alerts: {
    title: 'Du erfährst\nes zuerst',
    message: 'Leg einen Alarm für Zelt, Tag oder Tageszeit an. Wird ein Tisch frei, weißt du es in Sekunden.',
  },
  independence: {
    title: 'Du buchst\ndirekt beim Zelt',
    message:
      'Wir sind unabhängig von Stadt und Zelten, buchen nichts und verkaufen nichts. Gebucht wird auf der offiziellen Seite.',
    crashReporting: 'Die App sendet anonyme Absturzberichte. In den Einstellungen kannst du das abschalten.',
  },
  permission: {
    title: 'Freie Tische\nsind schnell weg',
    message: 'Erlaube Mitteilungen, damit dich deine Alarme erreichen. Etwas anderes schicken wir nicht.',
    allow: 'Mitteilungen erlauben',
    skip: 'Jetzt nicht',
  },
  example: {
    alertName: 'Samstag mit Freunden',
    alertSummary: '{{tentName}} · Abend',
    notificationTitle: 'Tisch frei: {{tentName}}',
    eveningTable: 'Sa · Abend · sofort',
    middayTable: 'So · Mittag · auf Anfrage',
    now: 'jetzt',
    officialPage: 'Offizielle Seite des Zelts',
  },
};
