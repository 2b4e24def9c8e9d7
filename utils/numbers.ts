export const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

export const sumBy = <T>(items: readonly T[], amount: (item: T) => number) =>
  items.reduce((sum, item) => sum + amount(item), 0);
