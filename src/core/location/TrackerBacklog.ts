import type { BackgroundTracker, TrackedFix } from '../../shared/services/location';
import type { Fix } from '../../shared/types/geo';

const PAGE_SIZE = 500;

export type ReplayOptions = {
  /** Only rows older than this are delivered. */
  endMillis?: number;
  /** Leaves the delivered rows for the next launch. */
  keepsRows?: boolean;
};

/** Resolves to false when the fix was not stored. */
type DeliverFix = (fix: Fix, isReplay: boolean) => Promise<boolean>;

/**
 * Delivers each row of the tracker's database once per process, oldest first, and deletes it after the app has
 * stored it. Calls must not overlap.
 */
export class TrackerBacklog {
  /** Delivered rows that remain for the next launch. They are the oldest, so this is the offset of the others. */
  private keptCount = 0;
  private readonly replayedIds = new Set<string>();

  constructor(
    private readonly tracker: BackgroundTracker,
    private readonly deliverFix: DeliverFix,
  ) {}

  /** Delivers the undelivered rows, including those recorded during the replay. */
  async replay({ endMillis = Infinity, keepsRows = false }: ReplayOptions = {}): Promise<void> {
    let rows = await this.readUndeliveredRows(endMillis);
    while (rows.length > 0) {
      for (const row of rows) {
        this.replayedIds.add(row.id);
        const isStored = await this.deliverFix(row.fix, true);
        await this.deleteOrKeepRow(row.id, isStored && !keepsRows);
      }
      rows = await this.readUndeliveredRows(endMillis);
    }
  }

  /** The tracker also records rows without an event, as while JavaScript is suspended. Those are delivered first. */
  async deliverLiveRow(row: TrackedFix): Promise<void> {
    if (!this.replayedIds.has(row.id)) {
      await this.replay({ endMillis: row.fix.timestampMillis });
      await this.deleteOrKeepRow(row.id, await this.deliverFix(row.fix, false));
    }
  }

  async clear(): Promise<void> {
    await this.tracker.clearBacklog();
    this.keptCount = 0;
    this.replayedIds.clear();
  }

  /** A failed read must not block live fixes. The next one reads again. */
  private async readUndeliveredRows(endMillis: number): Promise<TrackedFix[]> {
    const rows = await this.tracker
      .readBacklog({ offset: this.keptCount, limit: PAGE_SIZE })
      .catch(() => []);
    return rows.filter(row => !this.replayedIds.has(row.id) && row.fix.timestampMillis < endMillis);
  }

  private async deleteOrKeepRow(id: string, shouldDelete: boolean): Promise<void> {
    const isDeleted = shouldDelete && (await this.deleteRow(id));
    if (!isDeleted) {
      this.keptCount += 1;
    }
  }

  private async deleteRow(id: string): Promise<boolean> {
    try {
      await this.tracker.deleteFromBacklog(id);
      return true;
    } catch {
      return false;
    }
  }
}
