import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import type { PageFrame } from '../../domain/anchors/pageCrop';
import { selectBetweenPoints, type PagePoint, type PageSelection } from '../../domain/anchors/wordSelection';
import { clamp } from '../../domain/numbers';
import type { PageWord } from '../../domain/pdfPages';
import { playSnapHaptic } from '../stage/playSnapHaptic';

/** `move` repeats during a drag. Each of the others ends a gesture. */
type SelectionPhase = 'move' | 'tap' | 'drag' | 'longPress';

export type SelectionListener = (selection: PageSelection, phase: SelectionPhase) => void;

interface ViewPoint {
  x: number;
  y: number;
}

interface PageGestureOptions {
  page: number;
  frame: PageFrame;
  /**
   * Receives each touch's first point, since a pan's translation starts at its activation.
   * It outlives the gesture, which can be rebuilt during a touch.
   */
  touchStart: ViewPoint;
  loadWords: () => Promise<PageWord[]>;
  /** False while a sideways drag has to scroll. */
  canDragSideways: boolean;
  onSelect?: SelectionListener;
  onDoubleTap?: (scriptOffset: number) => void;
}

const LONG_PRESS_MS = 350;
/** How far a finger moves, in points, before the touch is a drag or a scroll. */
const DRAG_DISTANCE = 10;
const DOUBLE_TAP_DELAY_MS = 280;

/**
 * A touch that starts vertically is left to the scroll view. A tap, a sideways drag and a drag
 * after a long press select.
 */
export function createPageGesture({
  page,
  frame,
  touchStart,
  loadWords,
  canDragSideways,
  onSelect,
  onDoubleTap,
}: PageGestureOptions): ComposedGesture {
  let wordsPromise: Promise<PageWord[]> | undefined;

  function toPagePoint({ x, y }: ViewPoint): PagePoint {
    return { x: (clamp(x, 0, frame.viewWidth) - frame.pageLeft) / frame.pageWidth, y: y / frame.pageHeight };
  }

  function selectRange(from: ViewPoint, to: ViewPoint, phase: SelectionPhase): void {
    const [fromPoint, toPoint] = [toPagePoint(from), toPagePoint(to)];
    // A page whose text cannot be read is selected like a scan.
    wordsPromise ??= loadWords().catch(() => []);
    void wordsPromise.then((words) =>
      onSelect?.(selectBetweenPoints(page, words, fromPoint, toPoint), phase),
    );
  }

  const createPan = (): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        touchStart.x = x;
        touchStart.y = y;
      })
      .onUpdate((point) => selectRange(touchStart, point, 'move'));

  const sidewaysDrag = createPan()
    .enabled(onSelect !== undefined && canDragSideways)
    .activeOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE])
    .failOffsetY([-DRAG_DISTANCE, DRAG_DISTANCE])
    .onEnd((point, isSuccess) => isSuccess && selectRange(touchStart, point, 'drag'));

  const longPressDrag = createPan()
    .enabled(onSelect !== undefined)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      playSnapHaptic();
      selectRange(touchStart, touchStart, 'move');
    })
    .onEnd((point, isSuccess) => {
      if (!isSuccess) return;
      const hasMoved = Math.hypot(point.x - touchStart.x, point.y - touchStart.y) > DRAG_DISTANCE;
      selectRange(touchStart, hasMoved ? point : touchStart, hasMoved ? 'drag' : 'longPress');
    });

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onSelect !== undefined)
    .maxDistance(DRAG_DISTANCE)
    .onEnd((point, isSuccess) => isSuccess && selectRange(point, point, 'tap'));

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onDoubleTap !== undefined)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(2 * DRAG_DISTANCE)
    .onEnd((point, isSuccess) => isSuccess && onDoubleTap?.(page + Math.min(1, toPagePoint(point).y)));

  // The tap does not wait for the double tap to fail, so that a word is selected at once.
  return Gesture.Race(sidewaysDrag, longPressDrag, Gesture.Simultaneous(tap, doubleTap));
}
