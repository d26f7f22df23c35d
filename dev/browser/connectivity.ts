import {getSettings, settingsChanges} from '../device/settings';

/** Fails HTTP requests and closes sockets while the simulated phone is offline. */
export function simulateConnectivity(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: Document | XMLHttpRequestBodyInit | null): void {
      if (getSettings().isOnline) {
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      const closeIfOffline = () => {
        if (!getSettings().isOnline) {
          this.close();
        }
      };
      this.addEventListener('close', settingsChanges.subscribe(closeIfOffline));
      closeIfOffline();
    }
  };
}
