// The server's clock dates taps and positions, and measures waits, since a phone's clock can be minutes off.

let offsetMs = 0;

export function syncServerClock(serverTime: string): void {
  offsetMs = Date.parse(serverTime) - Date.now();
}

/** Converts epoch milliseconds on the device's clock to the server's clock. */
export function getServerTime(deviceTime = Date.now()): number {
  return deviceTime + offsetMs;
}
