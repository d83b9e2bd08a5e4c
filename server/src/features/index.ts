import { dictionaryFeature } from './dictionary/index.js';
import type { Feature } from './feature.js';
import { healthFeature } from './health/index.js';
import { kanjiFeature } from './kanji/index.js';
import { wordsFeature } from './words/index.js';

export const features: Feature[] = [
  // Express matches routes in this order.
  healthFeature,
  dictionaryFeature,
  kanjiFeature,
  wordsFeature,
];
