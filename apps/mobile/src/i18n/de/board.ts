import type { board as english } from '../en/board';
import type { Translation } from '../translation';

export const board: Translation<typeof english> = {
  header: {
    free_one: 'Tisch frei',
    free_other: 'Tische frei',
    instantCount: '{{instantCount}} sofort',
    tentCount_one: '{{count}} Zelt',
    tentCount_other: '{{count}} Zelte',
    total: 'von insgesamt {{totalCount}}',
    rightNow: 'im Moment',
    filters: 'Filter',
    activeFilters: 'Filter, {{filterCount}} aktiv',
    live: 'Live · Stand {{time}} · {{checkedCount}} von {{tentCount}} Zelten geprüft',
    checkedAt: '{{checkedCount}} von {{tentCount}} Zelten geprüft, Stand {{time}}',
    tentStatusHint: 'Zeigt den Status jedes Zelts',
  },
  day: {
    free: '{{freeCount}} frei',
    opening: 'Anstich',
    last: 'Letzter Tag',
    scrollHint: 'Springt zu diesem Tag',
  },
  card: {
    areas: '{{areaCount}} Bereiche',
    seats_one: '{{count}}\u00a0Platz',
    seats_other: '{{count}}\u00a0Plätze',
    // With the verb, most cards would need a third line on a 360 pt screen.
    seen: '{{age}}',
    seenLabel: '{{age}} gesehen',
    new: 'Neu',
    hours: '{{startTime}} bis {{endTime}}',
    estimatedHours: 'etwa {{startTime}} bis {{endTime}}',
  },
  banner: {
    offline: 'Offline – Stand {{time}}',
    alertsFire: 'Deine Alarme bleiben aktiv.',
    error: 'Nicht aktuell',
    lastUpdated: 'Stand {{time}}',
    alertMatches: 'Treffer für deinen Alarm',
    beforeSeason: 'Das Fest beginnt am {{day}}',
    beforeSeasonMessage: 'Die Zelte nehmen schon Reservierungen an.',
  },
  loading: 'Übersicht wird geladen',
  empty: {
    title: 'Gerade ist kein Tisch frei – leg einen Alarm an',
    message: 'Wir schauen Tag und Nacht nach. Wird ein Tisch frei, meldet sich dein Alarm.',
    filteredMessage: 'Nichts für {{criteria}}. Mit einem Alarm erfährst du sofort, wenn ein Tisch frei wird.',
    beforeSeasonMessage:
      'Das Fest läuft vom {{season}}. Reserviert wird Monate vorher, deshalb schauen wir schon jetzt nach.',
    setAlert: 'Alarm anlegen',
    showOthers_one: 'Den anderen Tisch zeigen',
    showOthers_other: 'Die {{count}} anderen Tische zeigen',
    alertTitle: 'Gerade passt nichts zu diesem Alarm',
    alertMessage: 'Freie Tische sind schnell weg. Wir halten nach dem nächsten Ausschau.',
    leaveAlert: 'Zurück zu meiner Übersicht',
    uncheckedTitle: 'Wir können die Zelte gerade nicht prüfen',
    uncheckedMessage:
      'Vielleicht sind Tische frei, die wir nicht sehen. Wir bleiben dran, und du kannst selbst nachschauen.',
    openTentStatus: 'Seiten der Zelte zeigen',
    seasonOverTitle: 'Saison vorbei',
    seasonOverMessage: 'Das Fest lief vom {{season}}. Zur nächsten Saison füllt sich die Übersicht wieder.',
    offlineTitle: 'Du bist offline',
    offlineMessage: 'Die Übersicht lädt von selbst, sobald du wieder verbunden bist.',
    errorTitle: 'Laden fehlgeschlagen',
    errorMessage: 'Wir versuchen es weiter. Wenn es länger dauert, prüf deine Verbindung.',
  },
};
