/** The id that a record had before any merge had to copy it. */
export const originalId = (id) => id.replace(/~copy\d+$/, '');

/** Whether a copy's id would still be short enough to store. */
export const canBeCopied = (id) => originalId(id).length <= 180;

/** Returns a function that gives a new record its own id, or a copy's id where that is taken. */
export function idsBeside(records) {
  const taken = new Set(records.map((record) => record.id));
  let copies = 0;
  return (wanted) => {
    let id = wanted;
    while (taken.has(id)) {
      copies += 1;
      id = `${originalId(wanted)}~copy${copies}`;
    }
    taken.add(id);
    return id;
  };
}
