import { ArticleScreen } from './ArticleScreen';
import { ArticleFormScreen } from './ArticleFormScreen';
import { NewsScreen } from './NewsScreen';

export const newsScreens = {
  News: NewsScreen,
  Article: ArticleScreen,
  ArticleForm: ArticleFormScreen,
};
