import { type Cell, isLine, type Row, type Table } from '../layout/blocks';
import { joinLines } from '../layout/paragraphs';
import { renderFigure, renderSpans } from './renderText';

/** Word's usual padding, in points. */
const CELL_PADDING = 5.4;

function renderContent({ content, right }: Cell): string {
  return joinLines(content, () => right - CELL_PADDING)
    .map((block) => {
      if (block.kind === 'paragraph') return renderSpans(block.spans);
      return block.kind === 'figure' ? renderFigure(block) : renderTable(block);
    })
    .join('<br />\n');
}

const isBoldRow = (row: Row) =>
  row
    .flatMap((cell) => cell?.content ?? [])
    .every((block) => isLine(block) && block.spans.some(({ bold }) => bold));

export function renderTable({ slots }: Table): string {
  // Word tags any first row or column as a heading, so bold type is the better sign.
  const headingRows = slots.findIndex((row) => !isBoldRow(row));
  const rows = slots.map((row, rowIndex) => {
    const tag = rowIndex < headingRows ? 'th' : 'td';
    const cells = row.map((cell, column) => {
      if (!cell) return `<${tag}></${tag}>`;
      if (row[column - 1] === cell || slots[rowIndex - 1]?.includes(cell)) return '';
      let rowspan = 1;
      while (slots[rowIndex + rowspan]?.includes(cell)) rowspan++;
      const spans = Object.entries({ colspan: row.lastIndexOf(cell) - column + 1, rowspan })
        .map(([name, count]) => (count > 1 ? ` ${name}="${count}"` : ''))
        .join('');
      return `<${tag}${spans}>${renderContent(cell)}</${tag}>`;
    });
    return `<tr>${cells.join('')}</tr>`;
  });
  return ['<table>', ...rows, '</table>'].join('\n');
}
