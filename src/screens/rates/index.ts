import { RateEditorScreen } from './RateEditorScreen';
import { RatesScreen } from './RatesScreen';

export const ratesScreens = {
  Rates: RatesScreen,
  RateEditor: RateEditorScreen,
};
