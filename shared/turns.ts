/** Gives a function that runs each piece of work once all that were given before it have ended. */
export function oneAtATime() {
  let previous: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    const result = previous.then(work);
    previous = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
