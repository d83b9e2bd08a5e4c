import { account } from './account';
import { chat } from './chat';
import { cities } from './cities';
import { common } from './common';
import { content } from './content';
import { csvImport } from './csvImport';
import { dictionary } from './dictionary';
import { forum } from './forum';
import { freshness } from './freshness';
import { grammar } from './grammar';
import { home } from './home';
import { images } from './images';
import { jobs } from './jobs';
import { library } from './library';
import { market } from './market';
import { me } from './me';
import { members } from './members';
import { moderation } from './moderation';
import { news } from './news';
import { notifications } from './notifications';
import { orders } from './orders';
import { people } from './people';
import { places } from './places';
import { rates } from './rates';
import { sources } from './sources';
import { videos } from './videos';
import { weather } from './weather';
import { words } from './words';

export const features = {
  account,
  chat,
  cities,
  common,
  content,
  csvImport,
  dictionary,
  forum,
  freshness,
  grammar,
  home,
  images,
  jobs,
  library,
  market,
  me,
  members,
  moderation,
  news,
  notifications,
  orders,
  people,
  places,
  rates,
  sources,
  videos,
  weather,
  words,
};
