import { ThreadFormScreen } from './ThreadFormScreen';
import { ThreadScreen } from './ThreadScreen';

export const forumScreens = {
  Thread: ThreadScreen,
  ThreadForm: ThreadFormScreen,
};
