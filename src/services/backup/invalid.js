import { Refusal } from '../../utils/refusal';

/** The refusal of a file. The screen shows the message `causeKey` on a second line. */
export const invalid = (causeKey, values) =>
  new Refusal('backup.invalid', { cause: new Refusal(causeKey, { values }) });
