/** Returns a function that runs the tasks given to it one after another. */
export function createTurns(): <Result>(
  task: () => Promise<Result>
) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
