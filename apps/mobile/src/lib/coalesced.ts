/** Runs never overlap, and all the calls made during one run share the next. */
export function coalesced<Input>(
  task: (input: Input) => Promise<void>,
): (input: Input) => Promise<void> {
  let latest = Promise.resolve();
  let isWaiting = false;
  return (input) => {
    if (isWaiting) return latest;
    isWaiting = true;
    const run = () => {
      isWaiting = false;
      return task(input);
    };
    latest = latest.then(run, run);
    return latest;
  };
}
