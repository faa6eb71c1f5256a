import type { CompositionMethods } from '../../src/pdf/compositionTypes';
import { PdfError } from '../../src/pdf/PdfError';
import type { Handlers } from '../../src/pdf/RpcChannel';
import { Composition } from './Composition';

interface OpenComposition {
  composition: Composition;
  /** Settles once the latest step has stopped writing the file. */
  lastStep?: Promise<void>;
}

const openCompositions = new Map<string, OpenComposition>();

async function runStep(
  compositionId: string,
  step: (composition: Composition) => Promise<void>,
): Promise<null> {
  const entry = openCompositions.get(compositionId);
  if (!entry) throw new PdfError('terminated', `composition ${compositionId} was lost in a restart`);
  entry.lastStep = step(entry.composition);
  await entry.lastStep;
  return null;
}

export const compositionHandlers: Handlers<CompositionMethods> = {
  async beginComposition({ compositionId, ...options }, { signal }) {
    const composition = await Composition.create(options, signal);
    signal.throwIfAborted();
    openCompositions.set(compositionId, { composition });
    return null;
  },
  addCompositionBatch: ({ compositionId, ...batch }, { signal }) =>
    runStep(compositionId, (composition) => composition.addBatch(batch, signal)),
  async saveComposition({ compositionId }, { signal }) {
    await runStep(compositionId, (composition) => composition.save(signal));
    openCompositions.delete(compositionId);
    return null;
  },
  async discardComposition({ compositionId }) {
    await Promise.allSettled([openCompositions.get(compositionId)?.lastStep]);
    openCompositions.delete(compositionId);
    return null;
  },
};
