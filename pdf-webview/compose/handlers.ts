import type { CompositionMethods } from '../../src/pdf/compositionTypes';
import { PdfError } from '../../src/pdf/PdfError';
import type { Handlers } from '../../src/pdf/RpcChannel';
import { Composition } from './Composition';

const compositions = new Map<string, Composition>();

function getComposition(compositionId: string): Composition {
  const composition = compositions.get(compositionId);
  if (!composition) throw new PdfError('terminated', `composition ${compositionId} was lost in a restart`);
  return composition;
}

export const compositionHandlers: Handlers<CompositionMethods> = {
  async beginComposition({ compositionId, ...options }, { signal }) {
    const composition = await Composition.create(options, signal);
    signal.throwIfAborted();
    compositions.set(compositionId, composition);
    return null;
  },
  async addCompositionBatch({ compositionId, ...batch }, { signal }) {
    await getComposition(compositionId).addBatch(batch, signal);
    return null;
  },
  async saveComposition({ compositionId, outputPath }, { signal }) {
    await getComposition(compositionId).save(outputPath, signal);
    compositions.delete(compositionId);
    return null;
  },
  async discardComposition({ compositionId }) {
    compositions.delete(compositionId);
    return null;
  },
};
