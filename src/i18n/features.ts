import { account } from './account';
import { cities } from './cities';
import { common } from './common';
import { images } from './images';
import { me } from './me';
import { sources } from './sources';

export const features = { account, cities, common, images, me, sources };
