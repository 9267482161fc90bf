import { classifyFailure } from '../classifyFailure';
import { BandLinkError } from '../devices/bandLink';

const MAX_FRAME_COUNT = 5;

const ERROR_NAME = /^[A-Za-z]{0,40}Error$/;

/** Matches "at load (address at index.android.bundle:1:5310)", without capturing the path. */
const STACK_FRAME = /^\s+at (?:async |new )?([\w$.<>?]+) \(.*:(\d+:\d+)\)$/;

/** SQLite's fixed messages, as the result codes that they stand for. */
const SQLITE_CODES = {
  SQLITE_BUSY: 'database is locked',
  SQLITE_CANTOPEN: 'unable to open database file',
  SQLITE_CONSTRAINT: 'constraint failed',
  SQLITE_CORRUPT: 'database disk image is malformed',
  SQLITE_IOERR: 'disk I/O error',
  SQLITE_NOTADB: 'file is not a database',
  SQLITE_READONLY: 'readonly database',
};

/** Every field comes from the program's own text, never from an error's message. */
export interface ErrorDescription {
  area: 'storage' | 'database' | 'band' | null;
  name: string;
  code: string | null;
  /** Function names with their positions in the bundle. */
  frames: string[];
}

function classifyError(
  error: unknown,
): Pick<ErrorDescription, 'area' | 'code'> {
  if (error instanceof BandLinkError) {
    return { area: 'band', code: error.problem };
  }
  const failure = classifyFailure(error);
  if (failure !== 'unknown') {
    return {
      area: failure === 'diskFull' ? 'storage' : 'database',
      code: failure,
    };
  }
  const [code = null] =
    Object.entries(SQLITE_CODES).find(([, message]) =>
      String(error).includes(message),
    ) ?? [];
  return { area: code === null ? null : 'database', code };
}

function listFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, whose lines could pass for frames.
  if (!stack.includes(message)) {
    return [];
  }
  return stack
    .split('\n')
    .slice(message.split('\n').length)
    .flatMap(line => {
      const match = STACK_FRAME.exec(line);
      return match ? [`${match[1]} ${match[2]}`] : [];
    })
    .slice(0, MAX_FRAME_COUNT);
}

/** Leaves out the message and the cause, which can quote a reading or typed text. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) {
    return { ...classifyError(error), name: typeof error, frames: [] };
  }
  return {
    ...classifyError(error),
    name: ERROR_NAME.test(error.name) ? error.name : 'Error',
    frames: listFrames(error),
  };
}
