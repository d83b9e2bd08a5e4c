import { PeopleNearbyScreen } from './PeopleNearbyScreen';

export const peopleScreens = {
  PeopleNearby: PeopleNearbyScreen,
};
