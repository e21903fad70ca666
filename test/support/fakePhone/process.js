/** Thrown inside a native call to end the process at that very point. */
export const KILLED = Symbol('killed');

/** One run of the app. Once it is dead, its native calls do nothing and never settle. */
export function createProcess() {
  let alive = true;
  let kill;
  const killed = new Promise((resolve) => {
    kill = () => {
      alive = false;
      resolve();
    };
  });

  const native =
    (call) =>
    async (...args) => {
      await undefined;
      try {
        if (alive) return call(...args);
      } catch (error) {
        if (error !== KILLED) throw error;
        kill();
      }
      return new Promise(() => {});
    };

  return {
    kill,
    killed,
    isAlive: () => alive,
    bind: (calls) =>
      Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, native(call)])),
  };
}
