import { getDistance, interpolatePoint, type Point } from './geometry';

/**
 * `tool` drives the active tool, and `navigation` pans and zooms. `suppressed` landed just after the
 * pen lifted, and may yet prove to be the pen. `palm` was down together with the pen.
 */
type ContactRole = 'tool' | 'navigation' | 'suppressed' | 'palm';

interface Contact {
  id: number;
  role: ContactRole;
  isPen: boolean;
  start: Point;
  point: Point;
  /** Whether it has stayed alone and within `TAP_SLOP` of `start`. */
  isTap: boolean;
}

interface TouchState {
  /** In the order in which they landed. */
  contacts: Contact[];
  pressure: number;
  /** Milliseconds. */
  penLiftTime: number;
}

/**
 * Gesture handler gives the pointer type of the first contact only. A pen that lands beside a
 * palm shows as a finger until its first `pressure` input.
 */
export type TouchInput =
  | { type: 'down'; id: number; point: Point; isPen: boolean; time: number }
  | { type: 'move'; id: number; point: Point }
  | { type: 'up'; id: number; time: number }
  | { type: 'pressure'; pressure: number }
  | { type: 'cancel' };

/** Every `start` is followed by one `end` or `cancel`. A `tap` comes after the `end` of its contact, if it has one. */
export interface ToolEvent {
  type: 'start' | 'move' | 'end' | 'cancel' | 'tap';
  point: Point;
  isPen: boolean;
  /** From 0 to 1. Meaningful for a pen. */
  pressure: number;
}

export type TouchOutput =
  | ToolEvent
  | { type: 'navigate'; from: Point; to: Point; scaleFactor: number }
  /** What has panned and zoomed since the first contact landed was a palm. */
  | { type: 'revertNavigation' };

interface Transition {
  state: TouchState;
  outputs: TouchOutput[];
}

/** Points. */
const TAP_SLOP = 4;
/** A hand often brushes the screen as the pen lifts. */
const PEN_COOLDOWN_MS = 400;

export const IDLE_TOUCH_STATE: TouchState = { contacts: [], pressure: 0.5, penLiftTime: -Infinity };

function buildToolEvent(type: ToolEvent['type'], { point, isPen }: Contact, pressure: number): ToolEvent {
  'worklet';
  return { type, point, isPen, pressure };
}

function cancelTool({ contacts, pressure }: TouchState): TouchOutput[] {
  'worklet';
  return contacts
    .filter(({ role }) => role === 'tool')
    .map((tool) => buildToolEvent('cancel', tool, pressure));
}

function handleDown(
  state: TouchState,
  { id, point, isPen, time }: Extract<TouchInput, { type: 'down' }>,
  acceptsFinger: (point: Point) => boolean,
): Transition {
  'worklet';
  const { contacts } = state;
  const landed: Contact = { id, role: 'navigation', isPen: false, start: point, point, isTap: false };
  if (contacts.some((contact) => contact.isPen)) {
    return { state: { ...state, contacts: [...contacts, { ...landed, role: 'palm' }] }, outputs: [] };
  }
  const isAlone = contacts.length === 0;
  const isHandResting = contacts.some(({ role }) => role === 'palm' || role === 'suppressed');
  if (!(isAlone && isPen) && (isHandResting || time - state.penLiftTime < PEN_COOLDOWN_MS)) {
    return { state: { ...state, contacts: [...contacts, { ...landed, role: 'suppressed' }] }, outputs: [] };
  }
  if (!isAlone) {
    const fingers = contacts.map((contact): Contact => ({ ...contact, role: 'navigation', isTap: false }));
    return { state: { ...state, contacts: [...fingers, landed] }, outputs: cancelTool(state) };
  }
  const isTool = isPen || acceptsFinger(point);
  const contact: Contact = { ...landed, role: isTool ? 'tool' : 'navigation', isPen, isTap: true };
  return {
    state: { ...state, contacts: [contact] },
    outputs: isTool ? [buildToolEvent('start', contact, state.pressure)] : [],
  };
}

function handleMove(state: TouchState, id: number, point: Point): Transition {
  'worklet';
  const previous = state.contacts.find((contact) => contact.id === id);
  if (!previous || (previous.isTap && getDistance(previous.start, point) <= TAP_SLOP)) {
    return { state, outputs: [] };
  }
  const moved = { ...previous, point, isTap: false };
  const nextState = {
    ...state,
    contacts: state.contacts.map((contact) => (contact.id === id ? moved : contact)),
  };
  if (moved.role === 'tool')
    return { state: nextState, outputs: [buildToolEvent('move', moved, state.pressure)] };

  const fingers = state.contacts.filter(({ role }) => role === 'navigation').slice(0, 2);
  if (!fingers.some((finger) => finger.id === id)) return { state: nextState, outputs: [] };
  const other = fingers.find((finger) => finger.id !== id)?.point;
  const navigation = other
    ? {
        from: interpolatePoint(previous.point, other, 0.5),
        to: interpolatePoint(point, other, 0.5),
        scaleFactor: Math.max(1, getDistance(point, other)) / Math.max(1, getDistance(previous.point, other)),
      }
    : { from: previous.point, to: point, scaleFactor: 1 };
  return { state: nextState, outputs: [{ type: 'navigate', ...navigation }] };
}

function handleUp(state: TouchState, id: number, time: number): Transition {
  'worklet';
  const lifted = state.contacts.find((contact) => contact.id === id);
  if (!lifted) return { state, outputs: [] };
  const outputs: TouchOutput[] = [];
  if (lifted.role === 'tool') outputs.push(buildToolEvent('end', lifted, state.pressure));
  if (lifted.isTap) outputs.push(buildToolEvent('tap', lifted, state.pressure));
  const contacts = state.contacts.filter((contact) => contact.id !== id);
  return { state: { ...state, contacts, penLiftTime: lifted.isPen ? time : state.penLiftTime }, outputs };
}

function handlePressure(state: TouchState, pressure: number): Transition {
  'worklet';
  const newest = state.contacts[state.contacts.length - 1];
  // A hovering pen reports 0, and on iOS a pen with no pressure sensor reports NaN.
  if (!(pressure > 0)) return { state, outputs: [] };
  if (!newest || newest.role === 'palm' || state.contacts.some(({ isPen }) => isPen)) {
    return { state: { ...state, pressure }, outputs: [] };
  }
  const pen: Contact = { ...newest, role: 'tool', isPen: true, point: newest.start };
  const palms = state.contacts.slice(0, -1).map((contact): Contact => ({ ...contact, role: 'palm' }));
  return {
    state: { ...state, contacts: [...palms, pen], pressure },
    outputs: [...cancelTool(state), { type: 'revertNavigation' }, buildToolEvent('start', pen, pressure)],
  };
}

/** A pen always drives the tool. A lone finger does where `acceptsFinger` says so, and pans elsewhere. */
export function reduceTouchInput(
  state: TouchState,
  input: TouchInput,
  acceptsFinger: (point: Point) => boolean,
): Transition {
  'worklet';
  switch (input.type) {
    case 'down':
      return handleDown(state, input, acceptsFinger);
    case 'move':
      return handleMove(state, input.id, input.point);
    case 'up':
      return handleUp(state, input.id, input.time);
    case 'pressure':
      return handlePressure(state, Math.min(input.pressure, 1));
    case 'cancel':
      return { state: { ...state, contacts: [] }, outputs: cancelTool(state) };
  }
}
