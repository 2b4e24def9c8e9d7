/** An immutable list that grows in constant time, however long it is. */
export type Chain<T> = { newest: T; older: Chain<T> } | null;

export const extend = <T>(older: Chain<T>, newest: T): Chain<T> => ({ newest, older });

export function oldestFirst<T>(chain: Chain<T>): T[] {
  const items: T[] = [];
  for (let link = chain; link; link = link.older) items.push(link.newest);
  return items.reverse();
}
