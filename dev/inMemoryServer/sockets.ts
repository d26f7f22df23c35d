import type {AccountStore} from './accounts';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface Connection {
  onmessage: ((event: {data: string}) => void) | null;
  onclose: ((event: {code: number}) => void) | null;
}

/** The server's side of `/ws`, and a `WebSocket` class that connects to it. */
export function createInMemorySockets(accounts: AccountStore) {
  const connections = new Set<Connection>();

  class InMemoryWebSocket implements Connection {
    onopen: (() => void) | null = null;
    onmessage: Connection['onmessage'] = null;
    onclose: Connection['onclose'] = null;

    constructor() {
      Promise.resolve().then(() => this.onopen?.());
    }

    send(json: string) {
      const {type, token} = JSON.parse(json);
      if (type === 'ping') {
        if (connections.has(this)) {
          this.onmessage?.({data: JSON.stringify({type: 'pong'})});
        }
      } else if (accounts.accessTokens.has(token)) {
        connections.add(this);
        this.onmessage?.({data: JSON.stringify({type: 'ready'})});
      } else {
        this.onclose?.({code: UNAUTHENTICATED_CLOSE_CODE});
      }
    }

    close() {
      connections.delete(this);
    }
  }

  return {
    WebSocket: InMemoryWebSocket,
    sendMessage(type: string, payload: unknown) {
      const data = JSON.stringify({type, payload});
      connections.forEach(connection => connection.onmessage?.({data}));
    },
    /** Cuts every connection without a close event. */
    dropAll() {
      connections.clear();
    },
    closeAll(code: number) {
      connections.forEach(connection => connection.onclose?.({code}));
    },
  };
}
