import type { HelpArticle } from '@voiela/shared';
import { ACCOUNT_HELP } from './account';
import { BILLING_HELP } from './billing';
import { PARKING_HELP } from './parking';
import { RESERVATIONS_HELP } from './reservations';
import { TAGS_HELP } from './tags';
import { TRIPS_HELP } from './trips';

/** In display order. Parking is first, as its readers may be at a barrier. */
export const HELP_ARTICLES: HelpArticle[] = [
  PARKING_HELP,
  BILLING_HELP,
  TAGS_HELP,
  RESERVATIONS_HELP,
  TRIPS_HELP,
  ACCOUNT_HELP,
].flatMap(({ topic, articles }) =>
  articles.map(article => ({ ...article, topic }))
);
