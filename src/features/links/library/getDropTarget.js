/**
 * Returns where the link in row `from` belongs when it is dropped at row index `to`: in the group
 * of the nearest header above it. A collapsed group receives it at its end.
 * @param {import('./buildRows').Row[]} rows
 * @param {{ from: number, to: number }} indexes
 * @returns {{ header: import('./buildRows').HeaderRow | undefined, nextLinkId: string | null,
 *   index: number }} `index` is the link's position in the group.
 */
export function getDropTarget(rows, { from, to }) {
  const otherRows = rows.toSpliced(from, 1);
  // Nothing belongs above the first header.
  const rowIndex = otherRows[0]?.type === 'header' ? Math.max(to, 1) : to;
  const headerIndex = otherRows.slice(0, rowIndex).findLastIndex(({ type }) => type === 'header');
  const header = otherRows[headerIndex];

  return {
    header,
    nextLinkId: otherRows[rowIndex]?.link?.id ?? null,
    index: header?.isCollapsed ? header.links.length : rowIndex - headerIndex - 1,
  };
}
