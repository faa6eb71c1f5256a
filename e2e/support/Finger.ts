import { setTimeout } from 'node:timers/promises';
import type { CDPSession, Page } from '@playwright/test';
import { interpolatePoint, type Point } from '../../src/domain/stage/geometry';

const MOVE_STEP_COUNT = 8;
/** A finger that is still for this long ends with no velocity. Chromium drops the first tap after a fling. */
const DWELL_DURATION_MS = 120;

/** Real touch events, which scroll the page as a finger does. */
export class Finger {
  private points: Point[] = [];
  private hasMoved = false;

  private constructor(private readonly session: CDPSession) {}

  static async attach(page: Page): Promise<Finger> {
    return new Finger(await page.context().newCDPSession(page));
  }

  /** Two points make a pinch. */
  async press(...points: Point[]): Promise<void> {
    this.points = points;
    this.hasMoved = false;
    await this.dispatch('touchStart', points);
  }

  async moveTo(...targets: Point[]): Promise<void> {
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      await this.dispatch(
        'touchMove',
        this.points.map((point, index) => interpolatePoint(point, targets[index]!, step / MOVE_STEP_COUNT)),
      );
    }
    this.points = targets;
    this.hasMoved = true;
  }

  async lift(): Promise<void> {
    if (this.hasMoved) await setTimeout(DWELL_DURATION_MS);
    await this.dispatch('touchEnd', []);
  }

  async drag(from: Point, to: Point): Promise<void> {
    await this.press(from);
    await this.moveTo(to);
    await this.lift();
  }

  /** Sent without waiting between the touches, so that a busy machine cannot turn it into two taps. */
  async doubleTap(point: Point): Promise<void> {
    await Promise.all([this.press(point), this.lift(), this.press(point), this.lift()]);
  }

  private async dispatch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }
}
