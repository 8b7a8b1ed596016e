/** A rectangle in points, measured from the top left corner of the page as it is read. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = (box: Box) => box.right - box.left;
export const heightOf = (box: Box) => box.bottom - box.top;
export const middleX = (box: Box) => (box.left + box.right) / 2;
export const middleY = (box: Box) => (box.top + box.bottom) / 2;

export function enclose(boxes: readonly Box[]): Box {
  const all = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const box of boxes) {
    all.left = Math.min(all.left, box.left);
    all.top = Math.min(all.top, box.top);
    all.right = Math.max(all.right, box.right);
    all.bottom = Math.max(all.bottom, box.bottom);
  }
  return all;
}

export const intersect = (a: Box, b: Box): Box => ({
  left: Math.max(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.min(a.right, b.right),
  bottom: Math.min(a.bottom, b.bottom),
});

export const touches = (a: Box, b: Box, slack = 0) =>
  a.left <= b.right + slack &&
  b.left <= a.right + slack &&
  a.top <= b.bottom + slack &&
  b.top <= a.bottom + slack;

export const holdsMiddleOf = (outer: Box, inner: Box) =>
  middleX(inner) >= outer.left &&
  middleX(inner) < outer.right &&
  middleY(inner) >= outer.top &&
  middleY(inner) < outer.bottom;

/** Groups the boxes that touch each other, directly or through others. */
export function touchingGroups<T extends Box>(boxes: readonly T[], slack: number): T[][] {
  let groups: { bounds: Box; members: T[] }[] = [];
  for (const box of boxes) {
    const [first, ...others] = groups.filter(({ bounds }) => touches(bounds, box, slack));
    if (!first) {
      groups.push({ bounds: box, members: [box] });
      continue;
    }
    first.members.push(box);
    first.bounds = enclose([box, first.bounds, ...others.map(({ bounds }) => bounds)]);
    for (const other of others) first.members = first.members.concat(other.members);
    if (others.length > 0) groups = groups.filter((group) => !others.includes(group));
  }
  return groups.map(({ members }) => members);
}

/** The positions in ascending order, with those closer than `slack` counted as one. */
export function distinctPositions(positions: readonly number[], slack: number): number[] {
  const sorted = positions.toSorted((a, b) => a - b);
  return sorted.filter((position, index) => position - (sorted[index - 1] ?? -Infinity) > slack);
}
