import { RateEditorScreen } from './editor/RateEditorScreen';
import { RateScreen } from './RateScreen';
import { RatesScreen } from './RatesScreen';

export const ratesScreens = {
  Rates: RatesScreen,
  Rate: RateScreen,
  RateEditor: RateEditorScreen,
};
