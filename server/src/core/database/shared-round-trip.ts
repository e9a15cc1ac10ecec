interface Waiting<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

const MAX_SHARERS = 256;
const MAX_IN_FLIGHT = 2;

/**
 * Lets requests that arrive together share one statement and one commit. Nobody
 * joins a statement that is already sent, so no answer is older than its request.
 */
export function shareRoundTrip<Input, Output>(
  run: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const waiting: Waiting<Input, Output>[] = [];
  let inFlight = 0;

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      const sharers = waiting.splice(0, MAX_SHARERS);
      try {
        const outputs = await run(sharers.map(sharer => sharer.input));
        outputs.forEach((output, index) => sharers[index]?.resolve(output));
      } catch (error) {
        for (const sharer of sharers) sharer.reject(error);
      }
    }
    inFlight -= 1;
  }

  return input =>
    new Promise((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (inFlight === MAX_IN_FLIGHT) return;
      inFlight += 1;
      setImmediate(drain);
    });
}
