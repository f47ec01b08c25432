import { focusManager, onlineManager } from "@tanstack/react-query";
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from "react";
import { connectSocket } from "../services/SocketService.js";
import { useDevice } from "./DeviceContext.js";
import { useServices } from "./ServicesContext.js";
import { useSession } from "./SessionContext.js";

const SyncContext = createContext(null);

/**
 * Refetches everything after the socket opens. A response in flight is shown first, and then
 * fetched again, because it can predate a change that the socket missed.
 */
const refetchAfterConnect = async (queryClient) => {
  await queryClient.refetchQueries({ fetchStatus: "fetching" }, { cancelRefetch: false });
  await queryClient.invalidateQueries();
};

/** Keeps the socket, the cache and the outbox in step with the network and the app's state. */
export const SyncProvider = ({ children }) => {
  const device = useDevice();
  const { token } = useSession();
  const { queryClient, outbox, expireSession } = useServices();
  const [eventListeners] = useState(() => new Set());

  useEffect(() => {
    const socketUrl = `${device.apiUrl.replace(/^http/, "ws")}/ws?token=${token}`;
    const connection = connectSocket({
      createSocket: () => device.createWebSocket(socketUrl),
      onOpen: () => {
        refetchAfterConnect(queryClient);
        outbox.drainAll();
      },
      onEvent: (event, data) => eventListeners.forEach((listener) => listener(event, data)),
      onSessionEnded: expireSession,
    });
    const resumeSync = (shouldResume) => {
      if (!shouldResume) return;
      connection.reconnect();
      outbox.drainAll();
    };
    const unsubscribers = [
      onlineManager.subscribe(resumeSync),
      device.subscribeToNetwork((isOnline) => onlineManager.setOnline(isOnline)),
      device.subscribeToForeground((isForeground) => {
        focusManager.setFocused(isForeground);
        resumeSync(isForeground);
      }),
    ];
    return () => {
      connection.disconnect();
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }, [device, token, queryClient, outbox, expireSession, eventListeners]);

  return <SyncContext value={eventListeners}>{children}</SyncContext>;
};

/** Calls `onEvent(event, data)` for every socket event while the component is mounted. */
export const useSocketEvents = (onEvent) => {
  const eventListeners = useContext(SyncContext);
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => {
    const listener = (event, data) => handleEvent(event, data);
    eventListeners.add(listener);
    return () => eventListeners.delete(listener);
  }, [eventListeners]);
};

export const useIsOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

export const useOutboxItems = () => {
  const { outbox } = useServices();
  return useSyncExternalStore(outbox.subscribe, outbox.getItems);
};

/** The outbox items of `queueKey` that are not yet among the server's `records`. */
export const useUnsentItems = (queueKey, records = []) =>
  useOutboxItems().filter(
    (item) => item.queueKey === queueKey && !records.some((record) => record.id === item.id),
  );
