/** For a failure that has already been shown, or that a later try will mend. */
export const carryOn = (): undefined => undefined;

/** Runs tasks one after another, whether or not the last one failed. */
export function takeTurns(): <Result>(
  task: () => Promise<Result>,
) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(carryOn);
    return result;
  };
}
