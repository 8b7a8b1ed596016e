import { setImmediate } from 'node:timers/promises';

// A run that hangs on a dead connection holds up the next one no longer than this.
const PATIENCE_MS = 1000;

interface Batch<Input, Output> {
  inputs: [Input, ...Input[]];
  output: Promise<Output>;
}

/**
 * Calls with the same key that arrive during one run share the next run, and its output.
 * A call never joins a run that has begun, so it sees all that was committed before it.
 */
export function createBatcher<Input, Output>(
  run: (inputs: [Input, ...Input[]], key: string) => Promise<Output>,
) {
  const waiting = new Map<string, Batch<Input, Output>>();
  const running = new Map<string, Promise<unknown>>();

  async function runInTurn(key: string, inputs: [Input, ...Input[]]) {
    await (running.get(key) ?? setImmediate());
    waiting.delete(key);
    const output = run(inputs, key);
    const turn = new Promise<void>((end) => {
      const timer = setTimeout(end, PATIENCE_MS);
      void Promise.allSettled([output]).then(() => end(clearTimeout(timer)));
    });
    running.set(
      key,
      turn.then(() => running.delete(key)),
    );
    return output;
  }

  return (key: string, input: Input): Promise<Output> => {
    const batch = waiting.get(key);
    if (batch) {
      batch.inputs.push(input);
      return batch.output;
    }
    const inputs: [Input] = [input];
    const output = runInTurn(key, inputs);
    waiting.set(key, { inputs, output });
    return output;
  };
}
