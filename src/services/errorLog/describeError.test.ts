import fc from 'fast-check';
import { BandLinkError } from '../devices/bandLink';
import { describeError } from './describeError';

const HERMES_FRAMES = [
  '    at saveReading (address at index.android.bundle:1:5310)',
  '    at map (native)',
  '    at ?anon_0_ (address at /data/user/0/main.jsbundle:1:977)',
].join('\n');

function buildHermesError(message: string) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n${HERMES_FRAMES}`;
  return error;
}

describe('describeError', () => {
  it('keeps the name, functions and positions of a Hermes error', () => {
    expect(describeError(buildHermesError('glucose 287 is invalid'))).toEqual({
      area: null,
      code: null,
      name: 'TypeError',
      frames: ['saveReading 1:5310', '?anon_0_ 1:977'],
    });
  });

  it('is the same for every message, even one shaped like a stack', () => {
    const line = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constant('    at pregnant (week:12:3)'),
    );
    fc.assert(
      fc.property(fc.array(line), lines => {
        expect(describeError(buildHermesError(lines.join('\n')))).toEqual(
          describeError(buildHermesError('')),
        );
      }),
    );
  });

  it('drops a stack that starts with an earlier message', () => {
    const error = buildHermesError('text\n    at pregnant (week:12:3)');
    error.message = 'replaced';

    expect(describeError(error).frames).toEqual([]);
  });

  it('drops a name that is not that of an error class', () => {
    const error = Object.assign(new Error(), { name: 'BP 180/110' });

    expect(describeError(error).name).toBe('Error');
  });

  it.each([
    ['I missed my period', 'string'],
    [{ systolic: 180 }, 'object'],
    [undefined, 'undefined'],
  ])('keeps only the type of the thrown value %p', (value, name) => {
    expect(describeError(value)).toEqual({
      area: null,
      code: null,
      name,
      frames: [],
    });
  });

  it.each([
    [new Error('database or disk is full'), 'storage', 'diskFull'],
    [new Error('UNIQUE constraint failed: x'), 'database', 'SQLITE_CONSTRAINT'],
    [new BandLinkError('bluetoothOff'), 'band', 'bluetoothOff'],
  ])('classifies %s', (error, area, code) => {
    expect(describeError(error)).toMatchObject({ area, code });
  });
});
