import { ListingScreen } from './ListingScreen';
import { MarketScreen } from './MarketScreen';
import { ShopScreen } from './ShopScreen';

export const marketScreens = {
  Market: MarketScreen,
  Shop: ShopScreen,
  Listing: ListingScreen,
};
