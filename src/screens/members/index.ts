import { BlockedMembersScreen } from './BlockedMembersScreen';
import { ProfileScreen } from './ProfileScreen';

export const membersScreens = {
  Profile: ProfileScreen,
  BlockedMembers: BlockedMembersScreen,
};
