import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { createChatSocket, type ChatSocket } from '../../api/chatSocket';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAppDispatch, useAppSelector, useIsConnected } from '../../store/hooks';
import { useIsInForeground } from './useIsInForeground';

const ChatSocketContext = createContext<ChatSocket | null>(null);

/** Keeps the socket connected while a member is signed in. */
export function ChatProvider({ children }: { children: ReactNode }) {
  const { serverUrl } = useDeviceServices();
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session?.token);
  const isOnline = useIsConnected();
  const isInForeground = useIsInForeground();
  const socket = useMemo(
    () => (token && isOnline ? createChatSocket(serverUrl, token, dispatch) : null),
    [serverUrl, token, isOnline, dispatch],
  );

  useEffect(() => socket?.disconnect, [socket]);
  useEffect(() => {
    if (isInForeground) socket?.connect();
  }, [socket, isInForeground]);

  return <ChatSocketContext value={socket}>{children}</ChatSocketContext>;
}

const subscribeToNothing = () => () => {};

/** Returns the socket while it is connected, and null otherwise. */
export function useConnectedSocket(): ChatSocket | null {
  const socket = useContext(ChatSocketContext);
  return useSyncExternalStore(socket?.subscribe ?? subscribeToNothing, () =>
    socket?.isConnected() ? socket : null,
  );
}
