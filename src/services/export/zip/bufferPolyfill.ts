import { Buffer } from 'buffer';

// jszip accepts streams only if a global `Buffer` exists when it loads, and Hermes has none.
if (!('Buffer' in globalThis)) {
  Object.assign(globalThis, { Buffer });
}
