import type { feed as english } from '../en/feed';
import type { Translation } from '../translation';

export const feed: Translation<typeof english> = {
  age: {
    now: 'gerade eben',
    minutes: 'vor {{minutes}} Min.',
    hours: 'vor {{hours}} Std.',
    days_one: 'vor {{count}} Tag',
    days_other: 'vor {{count}} Tagen',
  },
};
