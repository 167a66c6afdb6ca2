import type { storage as english } from '../en/storage';
import type { Translation } from '../translation';

export const storage: Translation<typeof english> = {
  saveFailed: 'Speichern auf dem Handy fehlgeschlagen',
  saveFailedHint:
    'Gib Speicherplatz frei, sonst gehen deine letzten Änderungen beim Schließen der App verloren.',
  newerVersion: 'Deine Alarme stammen aus einer neueren Version. Aktualisiere die App, um sie zu nutzen.',
};
