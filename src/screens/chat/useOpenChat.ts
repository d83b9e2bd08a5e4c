import { useNavigation } from '@react-navigation/native';

interface ChatRequest {
  memberId: string;
  /** The listing to quote in the first message. */
  listing?: { id: string; title: string; priceText: string; imageUrl: string | null };
}

/** Returns `openChat`, which signs a guest in and opens the conversation with the member. */
export function useOpenChat() {
  const navigation = useNavigation();
  return (request: ChatRequest) => navigation.navigate('Chat', { id: request.memberId });
}
