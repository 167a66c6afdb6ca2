import type { listingDetail as english } from '../en/listing-detail';
import type { Translation } from '../translation';

export const listingDetail: Translation<typeof english> = {
  share: 'Teilen',
  shareFailed: 'Der Tisch ließ sich nicht teilen',
  munichTime: 'Münchner Zeit',
  estimatedTime: 'übliche Zeiten',
  bookingType: {
    instant: 'Du kannst auf der Seite des Zelts sofort buchen.',
    request: 'Du fragst auf der Seite des Zelts an, und das Zelt sagt zu oder ab.',
  },
  seats: 'Plätze',
  seatsUnknown: 'Auf der Seite des Zelts',
  areas_one: 'Bereich',
  areas_other: '{{count}} Bereiche',
  firstSeen: 'Zuerst gesehen',
  lastSeen: 'Zuletzt gesehen',
  advice: {
    title: 'Bevor du buchst',
    chooseDate: 'Wähle auf der Seite des Zelts <date/>.',
    chooseDateAndShift: 'Wähle auf der Seite des Zelts <date/> und <shift/>.',
    estimatedHours: 'Dieses Zelt nennt keine Uhrzeiten, deshalb zeigen wir die üblichen.',
    prepayment: 'Meist zahlst du Verzehrgutscheine für den ganzen Tisch im Voraus.',
  },
  book: 'Auf der offiziellen Seite buchen',
  switchBrowser: { external: 'Lieber in meinem Browser öffnen', 'in-app': 'Lieber in der App öffnen' },
  independence: 'Du buchst direkt beim Zelt. Die App ist nicht beteiligt.',
  openFailed: 'Die Seite des Zelts ließ sich nicht öffnen. Versuch es noch einmal oder im anderen Browser.',
  gone: {
    title: 'Dieser Tisch ist vielleicht weg',
    message: 'Das Zelt zeigt ihn nicht mehr an. Versuchen kannst du es trotzdem.',
    setAlert: 'Sag mir, wenn er frei wird',
    messageWithAlert: 'Das Zelt zeigt ihn nicht mehr an. Falls er wieder frei wird, hast du einen Alarm.',
    endedMessage: 'Seine Zeit ist vorbei.',
  },
  loading: 'Tisch wird geprüft',
  unverified: {
    title: 'Prüfen fehlgeschlagen',
    message: 'Der Tisch kann gut noch frei sein. Bist du mit dem Internet verbunden?',
  },
  unknown: {
    title: 'Dieser Tisch wird nicht mehr angeboten',
    message: 'Vielleicht hat ihn jemand gebucht. Alle freien Tische findest du in der Übersicht.',
    openBoard: 'Zur Übersicht',
  },
  goneNotice: 'Der Tisch ist leider schon weg. Hier siehst du, was jetzt frei ist.',
};
