import { tokenizeText } from '../ask/normalizeText';

const CONFIRMATION_WORDS = ['DELETE', 'हटाएँ', 'हटाएं'];

/** Accepts either language's word, in any case and with stray spaces or a full stop. */
export function isDeletionConfirmed(text: string): boolean {
  const typedWords = tokenizeText(text).join(' ');
  return CONFIRMATION_WORDS.some(word => tokenizeText(word)[0] === typedWords);
}
