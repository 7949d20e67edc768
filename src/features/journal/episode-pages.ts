import type { KeyValueStorage } from '@/services/service-types';

import { listLatestVersions } from './episode-versions';
import { episodeSchema, type Episode } from './schemas';
import { EPISODES_KEY, getSequenceKey } from './storage-keys';
import {
  parseRecordList,
  readKeySequence,
  type ReadResult,
  type RecordList,
} from './storage-reads';

/** 64 episodes of maximum size are about 1 MB. Android cannot read a value over 2 MB. */
const PAGE_CAPACITY = 64;

type Page = RecordList<Episode>;

const EMPTY_PAGE: Page = { validRecords: [], invalidRecords: [] };

function parsePage(result: ReadResult): Page | 'unreadable' {
  if (result.status === 'absent') return EMPTY_PAGE;
  if (result.status === 'rejected') return 'unreadable';
  return parseRecordList(result.text, episodeSchema) ?? 'unreadable';
}

function isIntact(page: Page | 'unreadable'): page is Page {
  return page !== 'unreadable' && page.invalidRecords.length === 0;
}

/**
 * The stored episodes, one storage key per page. A page changes in memory only after its write
 * succeeds. An unreadable page is never written, and invalid records survive a page's rewrite.
 */
export class EpisodePages {
  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly pages: (Page | 'unreadable')[],
    private appendIndex: number,
  ) {}

  static async loadPages(storage: KeyValueStorage): Promise<EpisodePages> {
    const results = await readKeySequence(storage, EPISODES_KEY);
    const lastPresentIndex = results.findLastIndex((result) => result.status === 'present');
    return new EpisodePages(storage, results.map(parsePage), Math.max(lastPresentIndex, 0));
  }

  get hasUnreadableData(): boolean {
    return !this.pages.every(isIntact);
  }

  /** An id is on two pages if it was restored while its first page was unreadable. */
  listEpisodes(): Episode[] {
    return listLatestVersions(
      this.pages.flatMap((page) => (page === 'unreadable' ? [] : page.validRecords)),
    );
  }

  async appendEpisodes(episodes: readonly Episode[]): Promise<void> {
    let writtenCount = 0;
    while (writtenCount < episodes.length) {
      const page = this.pages[this.appendIndex] ?? EMPTY_PAGE;
      if (!isIntact(page) || page.validRecords.length >= PAGE_CAPACITY) {
        this.appendIndex += 1;
        continue;
      }
      const freeCount = PAGE_CAPACITY - page.validRecords.length;
      const batch = episodes.slice(writtenCount, writtenCount + freeCount);
      await this.writePage(this.appendIndex, {
        ...page,
        validRecords: [...page.validRecords, ...batch],
      });
      writtenCount += batch.length;
    }
  }

  /**
   * Replaces each episode that matches `predicate` with the result of `transform`, or deletes it
   * if that result is null. Only pages with a match are written.
   */
  async replaceEpisodes(
    predicate: (episode: Episode) => boolean,
    transform: (episode: Episode) => Episode | null,
  ): Promise<void> {
    for (const [index, page] of this.pages.entries()) {
      if (page === 'unreadable' || !page.validRecords.some(predicate)) continue;
      const validRecords = page.validRecords
        .map((episode) => (predicate(episode) ? transform(episode) : episode))
        .filter((episode) => episode !== null);
      await this.writePage(index, { ...page, validRecords });
    }
  }

  private async writePage(index: number, page: Page): Promise<void> {
    const text = JSON.stringify([...page.validRecords, ...page.invalidRecords]);
    await this.storage.setItem(getSequenceKey(EPISODES_KEY, index), text);
    this.pages[index] = page;
  }
}
