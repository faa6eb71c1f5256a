import type { CDPSession, Page } from '@playwright/test';

export interface ScreenPoint {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 8;

function interpolate(from: ScreenPoint, to: ScreenPoint, fraction: number): ScreenPoint {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Real touch events, which scroll the page as a finger does. */
export class Finger {
  private points: ScreenPoint[] = [];

  private constructor(private readonly session: CDPSession) {}

  static async attach(page: Page): Promise<Finger> {
    return new Finger(await page.context().newCDPSession(page));
  }

  /** Two points make a pinch. */
  async press(...points: ScreenPoint[]): Promise<void> {
    this.points = points;
    await this.dispatch('touchStart', points);
  }

  async moveTo(...targets: ScreenPoint[]): Promise<void> {
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      await this.dispatch(
        'touchMove',
        this.points.map((point, index) => interpolate(point, targets[index]!, step / MOVE_STEP_COUNT)),
      );
    }
    this.points = targets;
  }

  async lift(): Promise<void> {
    await this.dispatch('touchEnd', []);
  }

  async drag(from: ScreenPoint, to: ScreenPoint): Promise<void> {
    await this.press(from);
    await this.moveTo(to);
    await this.lift();
  }

  /** Sent without waiting between the touches, so that a busy machine cannot turn it into two taps. */
  async doubleTap(point: ScreenPoint): Promise<void> {
    await Promise.all([this.press(point), this.lift(), this.press(point), this.lift()]);
  }

  private async dispatch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: ScreenPoint[],
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }
}
