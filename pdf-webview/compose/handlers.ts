import type { CompositionMethods } from '../../src/pdf/compositionTypes';
import { PdfError } from '../../src/pdf/PdfError';
import type { Handlers } from '../../src/pdf/RpcChannel';
import { writeFile } from '../files';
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
    const bytes = await getComposition(compositionId).save();
    compositions.delete(compositionId);
    await writeFile(outputPath, bytes, signal);
    return null;
  },
  async discardComposition({ compositionId }) {
    compositions.delete(compositionId);
    return null;
  },
};
