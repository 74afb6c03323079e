/** Serves as a `NetworkMonitor` or a `ForegroundMonitor`. The initial value is true. */
export function createFakeMonitor() {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = true;
  return {
    addListener(listener: (value: boolean) => void) {
      listeners.add(listener);
      listener(currentValue);
      return () => void listeners.delete(listener);
    },
    setValue(value: boolean) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
