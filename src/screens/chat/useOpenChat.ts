import { useNavigation } from '@react-navigation/native';
import { useOpenConversationMutation } from '../../api/chat';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useAppStore } from '../../store/hooks';
import type { ListingQuote } from './ListingCard';

interface ChatRequest {
  memberId: string;
  /** The listing to quote in the next message. */
  listing?: ListingQuote;
}

/** Returns `openChat`, which signs a guest in and opens the conversation with the member. */
export function useOpenChat() {
  const navigation = useNavigation();
  const store = useAppStore();
  const runMemberAction = useMemberAction();
  const [openConversation] = useOpenConversationMutation();

  return ({ memberId, listing }: ChatRequest) =>
    runMemberAction(async () => {
      // A guest may have just signed in as that member.
      if (store.getState().session?.user.id === memberId) return;
      const { id } = await openConversation({ memberId }).unwrap();
      // `pop` returns to a chat that is already in the stack, so that one screen edits its draft.
      navigation.navigate('Chat', { id, listing }, { pop: true });
    });
}
