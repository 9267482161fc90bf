import { isDeletionConfirmed } from './isDeletionConfirmed';

describe('isDeletionConfirmed', () => {
  it.each([
    'DELETE',
    'delete',
    ' Delete ',
    'Delete.',
    'हटाएँ',
    'हटाएं',
    'हटाएं\u200d ',
  ])('accepts "%s"', text => expect(isDeletionConfirmed(text)).toBe(true));

  it.each(['', ' ', 'DEL', 'deleted', 'do not delete', 'हटा', 'न हटाएँ'])(
    'refuses "%s"',
    text => expect(isDeletionConfirmed(text)).toBe(false),
  );
});
