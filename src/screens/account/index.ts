import { AccountScreen } from './AccountScreen';
import { EditProfileScreen } from './EditProfileScreen';

export const accountScreens = {
  Account: AccountScreen,
  EditProfile: EditProfileScreen,
};
