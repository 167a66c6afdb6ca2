import type { tentStatus as english } from '../en/tent-status';
import type { Translation } from '../translation';

export const tentStatus: Translation<typeof english> = {
  title: 'Status der Zelte',
  checkedCount: '{{checkedCount}} von {{tentCount}} Zelten geprüft',
  explanation:
    'Wenn wir die Seite eines Zelts nicht lesen können, sagen wir es. Du kannst immer selbst nachsehen.',
  outdated: 'Stand {{time}}',
  notChecked: 'Gerade nicht geprüft',
  live: 'Live',
  checked: 'Geprüft',
  freeCount: '{{count}} frei',
  openHint: 'Öffnet die Buchungsseite des Zelts',
  openError: 'Die Seite des Zelts ließ sich nicht öffnen',
  checkedSecondsAgo: 'Geprüft vor {{count}} Sek.',
  checkedAgo: 'Geprüft {{age}}',
  unreachableSince: 'Seite seit {{time}} nicht erreichbar',
  status: {
    ok: 'Geprüft',
    pending: 'Wartet auf die erste Prüfung',
    unreachable: 'Seite nicht erreichbar',
    blocked: 'Die Seite lässt uns nicht nachsehen',
    unrecognized: 'Die Seite hat sich geändert, wir können sie noch nicht lesen',
    disabled: 'Dieses Zelt prüfen wir zurzeit nicht',
  },
};
