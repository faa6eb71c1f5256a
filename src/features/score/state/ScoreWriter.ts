import { createStore } from 'zustand';
import type { LocalStore } from '../../../database/LocalStore';
import type { ScoreArea } from '../../../database/repositories/scoreCells';
import type { ScoreSpan } from '../../../domain/counts/spans';
import { SerialQueue } from '../../../domain/SerialQueue';

export interface TypedMove {
  area: ScoreArea;
  span: ScoreSpan;
}

type StoreOperation = (store: LocalStore) => Promise<unknown>;

interface ScoreWriterOptions {
  /** Resolves to whether `operation` succeeded. */
  save: (operation: StoreOperation) => Promise<boolean>;
  writeMove: (store: LocalStore, move: TypedMove) => Promise<void>;
}

interface ScoreWriterState {
  /** Oldest first. The grid draws these over its stored cells. */
  unsavedMoves: TypedMove[];
  /** The unsaved moves whose write failed. */
  failedMoves: TypedMove[];
}

/** Runs the score's writes in order, and holds each typed move until it is stored. */
export class ScoreWriter {
  readonly state = createStore<ScoreWriterState>(() => ({ unsavedMoves: [], failedMoves: [] }));
  private readonly queue = new SerialQueue();

  constructor(private readonly options: ScoreWriterOptions) {}

  enqueue(operation: StoreOperation): Promise<boolean> {
    return this.queue.enqueue(() => this.options.save(operation));
  }

  /** Earlier moves that failed are retried first, so that they cannot overwrite this one later. */
  saveMove(move: TypedMove): void {
    this.retryFailedMoves();
    this.state.setState(({ unsavedMoves }) => ({ unsavedMoves: [...unsavedMoves, move] }));
    void this.writeMove(move);
  }

  retryFailedMoves(): void {
    const { failedMoves } = this.state.getState();
    this.state.setState({ failedMoves: [] });
    for (const move of failedMoves) void this.writeMove(move);
  }

  private async writeMove(move: TypedMove): Promise<void> {
    const isSaved = await this.enqueue((store) => this.options.writeMove(store, move));
    this.state.setState(({ unsavedMoves, failedMoves }) =>
      isSaved
        ? { unsavedMoves: unsavedMoves.filter((other) => other !== move) }
        : { failedMoves: [...failedMoves, move] },
    );
  }
}
