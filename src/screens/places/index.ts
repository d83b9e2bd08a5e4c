import { PlaceScreen } from './PlaceScreen';
import { PlaceFormScreen } from './PlaceFormScreen';

export const placesScreens = {
  Place: PlaceScreen,
  PlaceForm: PlaceFormScreen,
};
