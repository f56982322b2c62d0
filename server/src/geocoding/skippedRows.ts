import { formatCount } from '@quadside/core/common';

const MAX_LISTED_LINE_COUNT = 10;

/** Counts an import's skipped rows by reason, and keeps the first line numbers of each. */
export class SkippedRows {
  private readonly groupByReason = new Map<string, { rowCount: number; lineNumbers: number[] }>();

  addRow(reason: string, lineNumber: number): void {
    const group = this.groupByReason.get(reason) ?? { rowCount: 0, lineNumbers: [] };
    group.rowCount += 1;
    if (group.rowCount <= MAX_LISTED_LINE_COUNT) group.lineNumbers.push(lineNumber);
    this.groupByReason.set(reason, group);
  }

  formatLines(): string[] {
    return [...this.groupByReason].map(([reason, { rowCount, lineNumbers }]) => {
      const noun = rowCount === 1 ? 'line' : 'lines';
      const ellipsis = rowCount > lineNumbers.length ? ', …' : '';
      return `Skipped ${formatCount(rowCount, 'row')}: ${reason} (${noun} ${lineNumbers.join(', ')}${ellipsis})`;
    });
  }
}
