/** A failure that the parent is told about: a translation key and the values that it names. */
export class Refusal extends Error {
  constructor(key, { values, cause } = {}) {
    super(key, { cause });
    this.name = 'Refusal';
    this.key = key;
    this.values = values;
  }
}

/** Runs `task`, and gives any failure that has no message of its own the message `key`. */
export async function refusingAs(key, task) {
  try {
    return await task();
  } catch (cause) {
    throw cause instanceof Refusal ? cause : new Refusal(key, { cause });
  }
}

/** iOS reports a full disk only in translated prose, so every failed write counts as one. */
export const writing = (task) => refusingAs('errors.noSpace', task);

/** Input that breaks a rule. `fields` holds one Refusal for each field at fault. */
export class InvalidFields extends Error {
  constructor(fields) {
    super(`Invalid: ${Object.keys(fields).join(', ')}`);
    this.name = 'InvalidFields';
    this.fields = fields;
  }
}
