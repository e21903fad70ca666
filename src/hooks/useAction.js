import { useRef, useState } from 'react';
import { InvalidFields } from '../utils/refusal';
import { sayFailure } from './useSnack';

const NONE = {};

const faultsOf = ({ fields }) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, { key, values }], position) => [
      name,
      { key, values, isFirst: position === 0 },
    ]),
  );

/** Runs what a control asks for. Invalid input is shown at its field; any other failure is said. */
export function useAction() {
  const running = useRef(false);
  const [faults, setFaults] = useState(NONE);

  /** Resolves to whether `task` succeeded. */
  async function run(task) {
    try {
      await task();
      setFaults(NONE);
      return true;
    } catch (error) {
      if (error instanceof InvalidFields) setFaults(faultsOf(error));
      else sayFailure(error);
      return false;
    }
  }

  /** Like `run`, but a second tap does nothing while the first is at work. */
  async function attempt(task) {
    if (running.current) return;
    running.current = true;
    await run(task);
    running.current = false;
  }

  /** The props of the field `name` of a form's `{values, change}`. Typing clears its message. */
  const fieldOf = ({ values, change }, name) => ({
    value: values[name],
    fault: faults[name],
    onChange(value) {
      change(name, value);
      if (faults[name]) setFaults({ ...faults, [name]: undefined });
    },
  });

  return { run, attempt, fieldOf };
}
