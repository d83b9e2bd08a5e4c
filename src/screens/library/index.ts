import { MyPostsScreen } from './MyPostsScreen';
import { SavedScreen } from './SavedScreen';

export const libraryScreens = {
  Saved: SavedScreen,
  MyPosts: MyPostsScreen,
};
