import { setTimeout as sleep } from 'node:timers/promises';
import { markWordBreaks } from '@inro/rules/chat.js';
import { SECOND } from '@inro/rules/limits.js';
import { foldForSearch } from '@inro/rules/search.js';
import { gramsOfTexts } from './grams.js';
import { claimWaitingBlocks, selectBlockTexts, updateBlock } from './searchSql.js';

const BLOCKS_AT_ONCE = 4;
const BUSY_PAUSE_MS = 50;
const IDLE_PAUSE_MS = 5 * SECOND;

const fold = (text) => foldForSearch(markWordBreaks(text));

export const searchTextOf = (body, file) => (file ? `${fold(body)} ${fold(file.name)}` : fold(body));

/** Indexes a few waiting blocks, and tells whether more may be waiting. */
export const indexSomeBlocks = ({ db }) =>
  db.transaction(async (tx) => {
    const blocks = await claimWaitingBlocks(tx, BLOCKS_AT_ONCE);
    for (const block of blocks) {
      const { texts, oldestAt } = await selectBlockTexts(tx, block);
      await updateBlock(tx, block, { grams: gramsOfTexts(texts), texts, oldestAt });
    }
    return blocks.length === BLOCKS_AT_ONCE;
  });

/** Indexing trails sending and never slows it. Search reads what still waits, so it misses nothing meanwhile. */
export function keepSearchIndex(services) {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function run() {
    while (!signal.aborted) {
      const hasMore = await indexSomeBlocks(services).catch((error) => services.log.warn({ error }, 'indexing failed'));
      await sleep(hasMore ? BUSY_PAUSE_MS : IDLE_PAUSE_MS, null, { signal }).catch(() => {});
    }
  }
  const running = run();
  services.onStop(() => {
    stopping.abort();
    return running;
  });
}
