import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useRef, useState, type RefObject } from 'react';
import { getScriptOffset, type ScriptSelection } from '../../domain/anchors/anchorLocations';
import { useSettingWriter } from '../hooks/useSetting';
import { useStableCallback } from '../hooks/useStableCallback';
import type { OpenScript } from './openScript';
import type { ScriptPagesHandle } from './ScriptPages';
import { READING_VIEW_FRACTION, type ScrollPosition } from './useScriptScroll';

/** The device setting that holds the `ScrollPosition` of the script viewer and the calling script. */
export const READING_POSITION_KEY = 'scriptReadingPosition';

export const START_POSITION: ScrollPosition = { scriptOffset: 1, viewFraction: 0 };

const SAVE_DELAY_MS = 300;

export interface ScriptNavigation {
  currentPage: number;
  /** The page at which scrolling last paused. */
  settledPage: number;
  goToPage: (page: number) => void;
  goToSelection: (selection: ScriptSelection) => void;
  handlePositionChange: (position: ScrollPosition) => void;
}

export function getSelectionPosition(selection: ScriptSelection): ScrollPosition {
  return { scriptOffset: getScriptOffset(selection), viewFraction: READING_VIEW_FRACTION };
}

/** Tracks and moves the reading position, and stores it under `settingKey` when scrolling pauses. */
export function useScriptNavigation(
  pagesRef: RefObject<ScriptPagesHandle | null>,
  { productionId, pageSizes }: OpenScript,
  initialPosition: ScrollPosition,
  settingKey: string = READING_POSITION_KEY,
): ScriptNavigation {
  const getPage = ({ scriptOffset }: ScrollPosition): number =>
    Math.min(Math.floor(scriptOffset), pageSizes.length);
  const [currentPage, setCurrentPage] = useState(getPage(initialPosition));
  const [settledPage, setSettledPage] = useState(currentPage);
  const writePosition = useSettingWriter<ScrollPosition>(productionId, settingKey);
  const pendingSaveRef = useRef<{ position: ScrollPosition; timer: ReturnType<typeof setTimeout> } | null>(
    null,
  );

  const savePendingPosition = useStableCallback(() => {
    if (!pendingSaveRef.current) return;
    clearTimeout(pendingSaveRef.current.timer);
    writePosition(pendingSaveRef.current.position);
    const page = getPage(pendingSaveRef.current.position);
    startTransition(() => setSettledPage(page));
    pendingSaveRef.current = null;
  });
  const isFocused = useIsFocused();
  useEffect(() => savePendingPosition, [savePendingPosition, isFocused]);

  return {
    currentPage,
    settledPage,
    goToPage: useStableCallback((page) =>
      pagesRef.current?.scrollToPosition({ scriptOffset: page, viewFraction: 0 }),
    ),
    goToSelection: useStableCallback((selection) =>
      pagesRef.current?.scrollToPosition(getSelectionPosition(selection)),
    ),
    handlePositionChange: useStableCallback((position) => {
      startTransition(() => setCurrentPage(getPage(position)));
      clearTimeout(pendingSaveRef.current?.timer);
      pendingSaveRef.current = { position, timer: setTimeout(savePendingPosition, SAVE_DELAY_MS) };
    }),
  };
}
