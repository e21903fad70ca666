/** Returns a function that runs its tasks one at a time. A failure goes to that task's caller. */
export function createQueue() {
  let last = Promise.resolve();
  return (task) => {
    const start = () => task();
    last = last.then(start, start);
    return last;
  };
}
