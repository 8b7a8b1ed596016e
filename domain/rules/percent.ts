/** Rounds half up, in integers: `Math.round(23 / 40 * 100)` gives 57 where 58 is right. */
export const wholePercent = (part: number, total: number) =>
  Math.floor((200 * part + total) / (2 * total));
