import { fireEvent, screen } from '@testing-library/react-native';

const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 600 };

/** Gives a phone's size to every mounted view that measures itself, since the test renderer lays nothing out. */
export function layOutViews(): void {
  const views = screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
  for (const view of views) {
    fireEvent(view, 'layout', { nativeEvent: { layout: PHONE_LAYOUT }, persist: () => undefined });
  }
}
