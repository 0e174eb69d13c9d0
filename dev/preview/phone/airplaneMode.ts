import type {NetworkControls} from '../../standIns/network';

/** Makes the app's requests fail as they do with no signal. axios sends them by XMLHttpRequest. */
export function failRequestsWhileOffline(network: NetworkControls): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (network.isConnected) super.send(body);
      else setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
    }
  };
}
