import {focusManager, onlineManager} from '@tanstack/react-query';

import {selectAuthenticatedAccountId} from '../store/sessionSlice';
import {subscribeToState} from '../store/store';
import {getBackoffDelayMs} from './backoff';
import {buildApiUrl, REQUEST_TIMEOUT_MS} from './httpClient';
import {
  getAccessToken,
  getAuthenticatedAccountId,
  replaceAccessToken,
} from './session';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const PING_INTERVAL_MS = 10_000;
const PONG_TIMEOUT_MS = 5000;

interface SocketMessage {
  type: string;
  payload?: unknown;
}

const messageListeners = new Set<(message: SocketMessage) => void>();
const statusListeners = new Set<() => void>();
const suspensionListeners = new Set<() => void>();
let isConnected = false;
let isSuspended = false;

/** Subscribe to the type `ready` to refetch what was missed while disconnected. */
export function subscribeToSocketMessages<Payload>(
  type: string,
  listener: (payload: Payload) => void,
): () => void {
  const handleMessage = (message: SocketMessage) => {
    if (message.type === type) {
      listener(message.payload as Payload);
    }
  };
  messageListeners.add(handleMessage);
  return () => messageListeners.delete(handleMessage);
}

export function subscribeToSocketStatus(listener: () => void): () => void {
  statusListeners.add(listener);
  return () => statusListeners.delete(listener);
}

export function isSocketConnected(): boolean {
  return isConnected;
}

function setIsConnected(value: boolean) {
  isConnected = value;
  statusListeners.forEach(listener => listener());
}

function setIsSuspended(value: boolean) {
  isSuspended = value;
  suspensionListeners.forEach(listener => listener());
}

/**
 * For a `task` that ends the session on the server. The socket's close code can
 * arrive before the response, and would be taken for an expired session.
 */
export async function runWithSocketClosed(
  task: () => Promise<void>,
): Promise<void> {
  setIsSuspended(true);
  try {
    await task();
  } finally {
    setIsSuspended(false);
  }
}

/**
 * Keeps one socket open while a member is signed in, online and in the
 * foreground. Returns a stop function.
 */
export function startSocketClient(): () => void {
  let socket: WebSocket | null = null;
  let failureCount = 0;
  /** The next event: a handshake or pong timeout, a ping, or the end of a backoff. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function disconnect() {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = null;
    }
    setIsConnected(false);
  }

  function scheduleReconnect() {
    disconnect();
    timer = setTimeout(reconnect, getBackoffDelayMs(failureCount));
    failureCount += 1;
  }

  function reconnect() {
    disconnect();
    if (
      !isSuspended &&
      getAuthenticatedAccountId() &&
      onlineManager.isOnline() &&
      focusManager.isFocused()
    ) {
      openSocket();
    }
  }

  /** A change of network can cut a socket without a close event, which would prevent polling. */
  function schedulePing() {
    clearTimeout(timer);
    timer = setTimeout(() => {
      timer = setTimeout(scheduleReconnect, PONG_TIMEOUT_MS);
      socket?.send(JSON.stringify({type: 'ping'}));
    }, PING_INTERVAL_MS);
  }

  function openSocket() {
    const newSocket = new WebSocket(buildApiUrl('/ws').replace(/^http/, 'ws'));
    let token: string | undefined;
    socket = newSocket;
    timer = setTimeout(scheduleReconnect, REQUEST_TIMEOUT_MS);

    newSocket.onopen = async () => {
      token = await getAccessToken().catch(() => undefined);
      if (token && socket === newSocket) {
        newSocket.send(JSON.stringify({type: 'authenticate', token}));
      }
    };
    newSocket.onmessage = event => {
      const message = JSON.parse(String(event.data)) as SocketMessage;
      schedulePing();
      if (message.type === 'ready') {
        failureCount = 0;
        setIsConnected(true);
      }
      messageListeners.forEach(listener => listener(message));
    };
    newSocket.onclose = event => {
      scheduleReconnect();
      if (event.code === UNAUTHENTICATED_CLOSE_CODE && token) {
        replaceAccessToken(token).catch(() => {
          // The next connection attempt refreshes again.
        });
      }
    };
  }

  suspensionListeners.add(reconnect);
  const stopFunctions = [
    () => suspensionListeners.delete(reconnect),
    subscribeToState(selectAuthenticatedAccountId, reconnect),
    onlineManager.subscribe(reconnect),
    focusManager.subscribe(reconnect),
    disconnect,
  ];
  reconnect();
  return () => stopFunctions.forEach(stop => stop());
}
