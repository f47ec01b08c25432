import { focusManager, onlineManager } from "@tanstack/react-query";
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from "react";
import { createEmitter } from "../services/emitter.js";
import { refreshQueries } from "../services/QueryService.js";
import { connectSocket } from "../services/SocketService.js";
import { useDevice } from "./DeviceContext.js";
import { useServices } from "./ServicesContext.js";
import { useSession } from "./SessionContext.js";

const SyncContext = createContext(null);

/** Keeps the socket, the cache and the outbox in step with the network and the app's state. */
export const SyncProvider = ({ children }) => {
  const device = useDevice();
  const { token } = useSession();
  const { queryClient, cachePersister, connectivity, outbox, expireSession } = useServices();
  const [socketEvents] = useState(createEmitter);

  useEffect(() => {
    const socketUrl = `${device.apiUrl.replace(/^http/, "ws")}/ws?token=${token}`;
    const connection = connectSocket({
      createSocket: () => device.createWebSocket(socketUrl),
      onOpen: () => {
        refreshQueries(queryClient);
        outbox.drainAll();
      },
      onEvent: socketEvents.notifyListeners,
      onConnectionLost: connectivity.checkServer,
      onSessionEnded: expireSession,
    });
    const resumeSync = (shouldResume) => {
      if (!shouldResume) return;
      connection.reconnect();
      outbox.drainAll();
    };
    const unsubscribers = [
      onlineManager.subscribe(resumeSync),
      device.subscribeToForeground((isForeground) => {
        focusManager.setFocused(isForeground);
        resumeSync(isForeground);
        // The system can end a backgrounded app without notice.
        if (!isForeground) cachePersister.flushChanges();
      }),
    ];
    return () => {
      connection.disconnect();
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }, [
    device,
    token,
    queryClient,
    cachePersister,
    connectivity,
    outbox,
    expireSession,
    socketEvents,
  ]);

  return <SyncContext value={socketEvents}>{children}</SyncContext>;
};

/** Calls `onEvent(event, data)` for every socket event while the component is mounted. */
export const useSocketEvents = (onEvent) => {
  const socketEvents = useContext(SyncContext);
  const handleEvent = useEffectEvent(onEvent);
  useEffect(
    () => socketEvents.subscribe((event, data) => handleEvent(event, data)),
    [socketEvents],
  );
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
