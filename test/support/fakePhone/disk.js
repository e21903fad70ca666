import { KILLED } from './process';

const healthy = () => ({ room: Infinity, failFrom: Infinity, failTo: Infinity, killAt: Infinity });

/** Decides the fate of each read and write. A removal counts as a write that needs no room. */
export function createDisk() {
  const writes = [];
  const reads = [];
  let count = 0;
  let plan = healthy();

  return {
    writes,
    reads,

    /** Whether the write succeeds. `tear` leaves behind what a failure or a kill would. */
    write(label, size = 0, tear = undefined) {
      writes.push(label);
      count += 1;
      const fails =
        size > plan.room ||
        (count >= plan.failFrom && count <= plan.failTo) ||
        Boolean(plan.badWrites?.test(label));
      if (fails || count === plan.killAt) tear?.();
      if (count === plan.killAt) throw KILLED;
      if (!fails) plan.room -= size;
      return !fails;
    },

    read(label) {
      reads.push(label);
      return !plan.badReads?.test(label);
    },

    faults: {
      failWrite(nth = 1, { fromThenOn = false } = {}) {
        plan.failFrom = count + nth;
        plan.failTo = fromThenOn ? Infinity : plan.failFrom;
      },
      killAtWrite(nth = 1) {
        plan.killAt = count + nth;
      },
      failWrites(pattern) {
        plan.badWrites = pattern;
      },
      failReads(pattern) {
        plan.badReads = pattern;
      },
      fillDisk(bytesLeft = 0) {
        plan.room = bytesLeft;
      },
      heal() {
        plan = healthy();
      },
    },
  };
}
