import { ForecastEditorScreen } from './editor/ForecastEditorScreen';
import { WeatherScreen } from './WeatherScreen';

export const weatherScreens = {
  Weather: WeatherScreen,
  ForecastEditor: ForecastEditorScreen,
};
