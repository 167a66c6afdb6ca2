import type { widget as english } from '../en/widget';
import type { Translation } from '../translation';

export const widget: Translation<typeof english> = {
  smallName: 'Freie Tische',
  mediumName: 'Freie Tische pro Tag',
  description: 'Sieh, wie viele Tische gerade frei sind.',
  noDataCaption: 'Noch keine Daten',
  noDataTitle: 'Tippe, um Tische zu laden',
};
