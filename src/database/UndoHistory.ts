import type { RowChange } from '../domain/entities';

/** Each area of the app has its own history, so that undo never changes something out of sight. */
export type UndoScope = 'groundPlan' | 'cast' | 'charts' | 'script' | 'score' | `score:${string}` | 'cueList';
export type UndoDirection = 'undo' | 'redo';

const MAX_STEP_COUNT = 200;

/** The changes that reverse this device's recent actions. Kept in memory only. */
export class UndoHistory {
  private readonly stacks = new Map<string, RowChange[][]>();
  private readonly listeners = new Set<() => void>();

  hasStep(productionId: string, scope: UndoScope, direction: UndoDirection): boolean {
    return this.getStack(productionId, scope, direction).length > 0;
  }

  recordAction(productionId: string, scope: UndoScope, inverseChanges: RowChange[]): void {
    const undoStack = this.getStack(productionId, scope, 'undo');
    undoStack.push(inverseChanges);
    if (undoStack.length > MAX_STEP_COUNT) undoStack.shift();
    this.getStack(productionId, scope, 'redo').length = 0;
    this.notifyListeners();
  }

  /** Passes the latest step to `writeChanges`, and stores the inverse that it returns on the opposite stack. */
  async applyStep(
    productionId: string,
    scope: UndoScope,
    direction: UndoDirection,
    writeChanges: (changes: RowChange[]) => Promise<RowChange[]>,
  ): Promise<void> {
    const stack = this.getStack(productionId, scope, direction);
    // Removed before the write, so that a second quick tap takes the next step.
    const changes = stack.pop();
    if (!changes) return;
    try {
      const inverseChanges = await writeChanges(changes);
      this.getStack(productionId, scope, direction === 'undo' ? 'redo' : 'undo').push(inverseChanges);
    } catch (error) {
      stack.push(changes);
      throw error;
    } finally {
      this.notifyListeners();
    }
  }

  clearProduction(productionId: string): void {
    for (const key of this.stacks.keys()) if (key.startsWith(`${productionId}/`)) this.stacks.delete(key);
    this.notifyListeners();
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  private getStack(productionId: string, scope: UndoScope, direction: UndoDirection): RowChange[][] {
    const key = `${productionId}/${scope}/${direction}`;
    const stack = this.stacks.get(key) ?? [];
    this.stacks.set(key, stack);
    return stack;
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
