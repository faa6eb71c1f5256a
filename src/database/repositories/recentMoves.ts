import type { LocalStore } from '../LocalStore';
import { readSetting, writeSetting } from '../settings';

/** The device setting that holds the moves last written on this device, latest first. */
export const RECENT_MOVES_KEY = 'recentMoves';

const MAX_RECENT_MOVE_COUNT = 60;

export function recordRecentMove(store: LocalStore, productionId: string, text: string): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const moves = (await readSetting<string[]>(transaction, productionId, RECENT_MOVES_KEY)) ?? [];
    const nextMoves = [...new Set([text, ...moves])].slice(0, MAX_RECENT_MOVE_COUNT);
    await writeSetting(transaction, productionId, RECENT_MOVES_KEY, nextMoves);
  });
}
