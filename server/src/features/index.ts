import { authFeature } from './auth/index.js';
import { blocksFeature } from './blocks/index.js';
import { chatFeature } from './chat/index.js';
import { citiesFeature } from './cities/index.js';
import { contentFeature } from './content/index.js';
import { dictionaryFeature } from './dictionary/index.js';
import type { Feature } from './feature.js';
import { forumFeature } from './forum/index.js';
import { freshnessFeature } from './freshness/index.js';
import { healthFeature } from './health/index.js';
import { jobsFeature } from './jobs/index.js';
import { kanjiFeature } from './kanji/index.js';
import { legalFeature } from './legal/index.js';
import { marketFeature } from './market/index.js';
import { mediaFeature } from './media/index.js';
import { moderationFeature } from './moderation/index.js';
import { newsFeature } from './news/index.js';
import { notificationsFeature } from './notifications/index.js';
import { ordersFeature } from './orders/index.js';
import { peopleFeature } from './people/index.js';
import { placesFeature } from './places/index.js';
import { ratesFeature } from './rates/index.js';
import { savedFeature } from './saved/index.js';
import { usersFeature } from './users/index.js';
import { videosFeature } from './videos/index.js';
import { weatherFeature } from './weather/index.js';
import { wordsFeature } from './words/index.js';

export const features: Feature[] = [
  // Express matches routes in this order.
  healthFeature,
  dictionaryFeature,
  kanjiFeature,
  wordsFeature,
  authFeature,
  usersFeature,
  mediaFeature,
  citiesFeature,
  contentFeature,
  savedFeature,
  blocksFeature,
  notificationsFeature,
  moderationFeature,
  forumFeature,
  chatFeature,
  placesFeature,
  peopleFeature,
  jobsFeature,
  ordersFeature,
  marketFeature,
  newsFeature,
  videosFeature,
  ratesFeature,
  weatherFeature,
  freshnessFeature,
  legalFeature,
];
