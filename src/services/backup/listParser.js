import { JSONParser, TokenType } from '@streamparser/json';
import { Refusal } from '../../utils/refusal';
import { invalid } from './invalid';
import { BACKUP_LIMITS, base64Length } from './limits';

const { LEFT_BRACE, LEFT_BRACKET, RIGHT_BRACE, RIGHT_BRACKET, STRING } = TokenType;

// Unbuffered, the library decodes a text in runs and drops a U+FEFF that starts one. A buffer
// longer than any text that a parent writes has each of them decoded whole.
const BUFFER_BYTES = 32 * 1024;

// The most that is held at once: the largest photo, and the rest of its summer.
const MAX_HELD = base64Length(BACKUP_LIMITS.photoBytes) + 64 * 1024;
// What a token takes in memory beyond its characters.
const TOKEN_WEIGHT = 16;

const BACKSLASH = 0x5c;
const LETTER_U = 0x75;

/** An escape counts as one character, so a photo's limit does not depend on how it is spelled. */
function charactersIn(bytes) {
  let count = bytes.length;
  for (let at = bytes.indexOf(BACKSLASH); at >= 0; at = bytes.indexOf(BACKSLASH, at + 2)) {
    count -= bytes[at + 1] === LETTER_U ? 5 : 1;
  }
  return count;
}

/**
 * Parses a JSON object piece by piece, without keeping what its lists hold. `write(bytes)` returns
 * the entries that those bytes complete, as `{list, position, value}`. `head()` is the object so
 * far, with each list empty.
 */
export function createListParser() {
  const parser = new JSONParser({
    paths: ['$.*', '$.*.*'],
    stringBufferSize: BUFFER_BYTES,
    numberBufferSize: BUFFER_BYTES,
  });
  const entries = [];
  let head = null;
  let depth = 0;
  let field = null;
  let position = 0;
  let held = 0;

  parser.onToken = ({ token, value }) => {
    if (!head && token !== LEFT_BRACE) throw invalid('backup.causes.otherContent');
    head ??= {};
    held += TOKEN_WEIGHT;
    if (token === LEFT_BRACE || token === LEFT_BRACKET) {
      depth += 1;
      if (depth > BACKUP_LIMITS.nesting) throw invalid('backup.causes.tooDeep');
    } else if (token === RIGHT_BRACE || token === RIGHT_BRACKET) {
      depth -= 1;
    } else if (token === STRING && depth === 1) {
      field = value;
      position = 0;
    }
  };

  parser.onValue = ({ value, parent, stack }) => {
    if (stack.length === 1) {
      head = parent;
    } else if (Array.isArray(parent)) {
      parent.pop();
      entries.push({ list: field, position, value });
      position += 1;
      held = 0;
    }
  };

  return {
    head: () => head ?? {},

    write(bytes) {
      try {
        parser.write(bytes);
      } catch (error) {
        if (error instanceof Refusal) throw error;
        throw invalid(field === null ? 'backup.causes.notJson' : 'backup.causes.garbled');
      }
      if (!entries.length) held += charactersIn(bytes);
      if (held <= MAX_HELD) return entries.splice(0);
      throw field === 'summers'
        ? invalid('backup.causes.photoTooLarge', { place: `summers[${position}]` })
        : invalid('backup.causes.entryTooLarge');
    },

    end() {
      if (!head) throw invalid('backup.causes.notJson');
      if (!parser.isEnded) throw invalid('backup.causes.cutShort');
    },
  };
}
