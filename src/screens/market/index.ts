import { ListingFormScreen } from './listing/ListingFormScreen';
import { ListingScreen } from './listing/ListingScreen';
import { MarketScreen } from './MarketScreen';
import { ShopFormScreen } from './shop/ShopFormScreen';
import { ShopScreen } from './shop/ShopScreen';
import { ShopsScreen } from './shop/ShopsScreen';

export const marketScreens = {
  Market: MarketScreen,
  Shops: ShopsScreen,
  Shop: ShopScreen,
  ShopForm: ShopFormScreen,
  Listing: ListingScreen,
  ListingForm: ListingFormScreen,
};
