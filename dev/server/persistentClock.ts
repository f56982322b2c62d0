import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { AdjustableClock } from './adjustableClock';

/** Stores its offset in a file, so that time does not move backwards after a restart. */
export class PersistentClock extends AdjustableClock {
  constructor(private readonly filePath: string) {
    super();
    if (existsSync(filePath)) this.offsetMs = Number(readFileSync(filePath, 'utf8'));
  }

  override advanceBy(durationMs: number): void {
    super.advanceBy(durationMs);
    writeFileSync(this.filePath, String(this.offsetMs));
  }
}
