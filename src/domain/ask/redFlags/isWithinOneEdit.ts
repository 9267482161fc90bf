/** True when at most one insertion, deletion, substitution or transposition separates the words. */
export function isWithinOneEdit(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index += 1;
  }
  const firstRest = first.slice(index);
  const secondRest = second.slice(index);
  return (
    firstRest.slice(1) === secondRest.slice(1) ||
    firstRest.slice(1) === secondRest ||
    firstRest === secondRest.slice(1) ||
    firstRest ===
      secondRest.charAt(1) + secondRest.charAt(0) + secondRest.slice(2)
  );
}
