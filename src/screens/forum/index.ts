import { ThreadScreen } from './ThreadScreen';

export const forumScreens = {
  Thread: ThreadScreen,
};
