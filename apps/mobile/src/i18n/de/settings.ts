import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Einstellungen',
  notifications: {
    title: 'Mitteilungen',
    granted: 'An',
    denied: 'Aus',
    undetermined: 'Noch aus',
    deniedHint:
      'Schalte Mitteilungen in den Systemeinstellungen ein, sonst erreichen dich deine Alarme nicht.',
    undeterminedHint: 'Erlaube Mitteilungen, damit dich deine Alarme erreichen.',
    sendTest: 'Testmitteilung senden',
    testSent: 'Testmitteilung gesendet',
    testFailed: 'Testmitteilung nicht gesendet',
  },
  backup: {
    title: 'Sicherung',
    export: 'Alarme exportieren',
    import: 'Alarme importieren',
    nothingToExport: 'Du hast noch keine Alarme zum Exportieren',
    exportFailed: 'Der Export hat nicht geklappt',
    result: '{{importedCount}} importiert, {{skippedCount}}\u00A0übersprungen',
    skipped: {
      duplicate: 'Schon vorhanden: {{skippedCount}}',
      outOfScope: 'Nicht in dieser Saison: {{skippedCount}}',
      invalid: 'Nicht lesbar: {{skippedCount}}',
      limit: 'Über der Grenze von {{max}} Alarmen: {{skippedCount}}',
    },
    showAlerts: 'Ansehen',
    errors: {
      notBackup: 'Diese Datei ist keine Alarm-Sicherung',
      tooLarge: 'Diese Datei ist mit über 1 MB zu groß für eine Alarm-Sicherung',
      unreadable: 'Diese Datei lässt sich nicht öffnen',
      noFeed: 'Der Import braucht eine Verbindung',
    },
    errorHint:
      'Deine Alarme sind unverändert. Wähle eine Datei, die du mit „Alarme exportieren“ erstellt hast.',
    noFeedHint: 'Wir müssen erst die Tage und Zelte dieser Saison laden.',
  },
  privacy: {
    title: 'Datenschutz',
    crashReporting: 'Absturzberichte',
    deleteData: 'Meine Daten löschen',
    confirmTitle: 'Deine Daten löschen?',
    confirmMessage:
      'Das entfernt alle deine Alarme von diesem Handy und unserem Server, dazu deine anonyme ID und dein Mitteilungs-Token. Es lässt sich nicht rückgängig machen.',
    confirm: 'Alles löschen',
    deleted: 'Deine Daten sind gelöscht',
    deleteFailed: 'Das Löschen hat nicht geklappt',
  },
  connectionHint: 'Prüfe deine Verbindung und versuch es noch einmal.',
  about: {
    title: 'Über die App',
    season: 'Saison',
    statement:
      'Diese App ist unabhängig von der Stadt und von allen Zelten. Sie zeigt nur öffentlich sichtbare freie Tische. Sie bucht nicht, verkauft nichts weiter und nimmt keine Provision.',
    more: 'Infos und Datenschutz',
    tagline: 'Wir beobachten die Buchungsseiten der Zelte und sagen dir, wenn ein Tisch frei wird.',
    independence: 'Unabhängig',
    independenceText: 'Wir gehören weder zur Stadt noch zu einem Festwirt.',
    limitsTitle: 'Was die App nicht tut',
    noBooking: 'Sie bucht nicht für dich',
    noBookingText:
      'Du buchst auf der offiziellen Seite des Zelts. Wir senden keinem Zelt Buchungen oder Zugangsdaten.',
    noReselling: 'Sie vermittelt und verkauft nichts',
    noResellingText: 'Wir halten keine Tische zurück und nehmen keine Provision.',
    publicOnly: 'Sie sieht nichts Verborgenes',
    publicOnlyText: 'Sie zeigt nur, was alle auf den Seiten der Zelte sehen können.',
    anonymous: 'Kein Konto',
    anonymousText: 'Wir fragen nie nach deinem Namen oder deiner E-Mail-Adresse.',
    serverData: 'Auf unserem Server',
    serverDataText:
      'Eine zufällige ID, Mitteilungs-Token, Plattform und Sprache deines Handys, die Auswahl deiner Alarme, wann sie ausgelöst haben und wann sich die App zuletzt angemeldet hat. Die Namen deiner Alarme bleiben auf diesem Handy.',
    crashReports: 'Absturzberichte',
    crashReportsText:
      'Sie gehen an Sentry und tragen nur die zufällige ID. Du kannst sie in den Einstellungen abschalten.',
    deletion: 'Jederzeit löschbar',
    deletionText:
      '„Meine Daten löschen“ in den Einstellungen entfernt das sofort von unserem Server. Letzte Einträge, etwa wann deine Alarme ausgelöst haben, folgen innerhalb von 10 Minuten.',
  },
};
