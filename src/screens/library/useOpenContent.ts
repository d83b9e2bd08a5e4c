import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '../../api/types';

const SCREENS = {
  thread: 'Thread',
  conversation: 'Chat',
  job: 'Job',
  listing: 'Listing',
  member: 'Profile',
  news: 'Article',
  order: 'Order',
  place: 'Place',
  shop: 'Shop',
  video: 'Video',
  word: 'Word',
} as const;

function hasOwnScreen(type: string): type is keyof typeof SCREENS {
  return type in SCREENS;
}

/** Returns `openContent`, which shows content of any type: a reply opens its thread. */
export function useOpenContent() {
  const navigation = useNavigation();
  return ({ targetType, targetId, parent }: Schemas['ContentSummary']) => {
    const { type, id } = parent ?? { type: targetType, id: targetId };
    if (hasOwnScreen(type)) navigation.navigate(SCREENS[type], { id });
  };
}
