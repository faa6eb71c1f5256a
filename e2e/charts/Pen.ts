import type { CDPSession, Page } from '@playwright/test';
import { interpolatePoint, type Point } from '../../src/domain/stage/geometry';

const MOVE_STEP_COUNT = 12;

/** Real pointer events of the type `pen`. */
export class Pen {
  private point: Point = { x: 0, y: 0 };

  private constructor(private readonly session: CDPSession) {}

  static async attach(page: Page): Promise<Pen> {
    return new Pen(await page.context().newCDPSession(page));
  }

  press(point: Point): Promise<void> {
    return this.dispatch('mousePressed', point, 0.2);
  }

  /** The pressure rises from 0.2 to 1 on the way. */
  async moveTo(target: Point): Promise<void> {
    const start = this.point;
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      await this.dispatch('mouseMoved', interpolatePoint(start, target, fraction), 0.2 + 0.8 * fraction);
    }
  }

  lift(): Promise<void> {
    return this.dispatch('mouseReleased', this.point, 0);
  }

  async draw(from: Point, to: Point): Promise<void> {
    await this.press(from);
    await this.moveTo(to);
    await this.lift();
  }

  private async dispatch(
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    point: Point,
    force: number,
  ): Promise<void> {
    this.point = point;
    await this.session.send('Input.dispatchMouseEvent', {
      type,
      ...point,
      force,
      pointerType: 'pen',
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: type === 'mouseMoved' ? 0 : 1,
    });
  }
}
