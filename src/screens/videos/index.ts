import { VideoScreen } from './VideoScreen';
import { VideoFormScreen } from './VideoFormScreen';

export const videosScreens = {
  Video: VideoScreen,
  VideoForm: VideoFormScreen,
};
