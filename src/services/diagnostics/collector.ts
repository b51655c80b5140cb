export interface Collector {
  host: string;
  logsUrl: string;
}

// React Native's URL class checks next to nothing, so the address is matched whole.
const ADDRESS =
  /^(https?):\/\/(([a-z\d.-]+|\[[a-f\d:]+\])(?::\d+)?)(?:\/[\w.~%/-]*)?$/i;
const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/i;

/** Null unless the address is HTTPS or loopback, without credentials or a query. */
export function collectorAt(url: string = ''): Collector | null {
  const [, scheme = '', host = '', hostname = ''] = ADDRESS.exec(url) ?? [];
  return scheme.toLowerCase() === 'https' || LOOPBACK.test(hostname)
    ? { host, logsUrl: `${url.replace(/\/+$/, '')}/v1/logs` }
    : null;
}
