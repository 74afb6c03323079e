export type ThreadCommand = 'succeed' | 'throw' | 'exit' | 'stall';

/** A pool thread without models. It reads its input as a `ThreadCommand`. */
export default function runCommand(input: Uint8Array) {
  const command = Buffer.from(input).toString() as ThreadCommand;
  if (command === 'throw') {
    throw new Error('Inference failed');
  }
  if (command === 'exit') {
    process.exit(1);
  }
  if (command === 'stall') {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  }
  return { faceCount: 1 };
}
