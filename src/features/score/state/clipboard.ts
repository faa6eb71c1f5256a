import { create } from 'zustand';
import type { Phrase } from '../../../domain/counts/phrases';

/** Outlives the screen, so that a phrase can be pasted into another section. */
export const useClipboard = create<{ phrase: Phrase | null }>(() => ({ phrase: null }));
