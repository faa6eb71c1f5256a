import type { CueType } from '../../domain/entities';

export const CUE_TYPES: readonly CueType[] = ['light', 'sound', 'other'];

export const CUE_COLORS: Record<CueType, string> = { light: '#fbbf24', sound: '#38bdf8', other: '#f472b6' };

export const CUE_ICONS = { light: 'bulb', sound: 'volume-high', other: 'flag' } as const;
