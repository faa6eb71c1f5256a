import { setBackdrop } from '../../../database/repositories/groundPlan';
import { positionImportedBackdrop } from '../../../domain/ground-plan/backdrop';
import { useSave } from '../../../shared/hooks/useSave';
import { useImageImport, type ImageImport } from '../../../shared/images/useImageImport';
import type { PlanEditor } from './usePlanEditor';

/** Saves an imported image as the backdrop, and opens the tool that positions it. */
export function useBackdropImport({ productionId, plan, chooseTool }: PlanEditor): ImageImport {
  const save = useSave();
  return useImageImport(productionId, async (image) => {
    const transform = positionImportedBackdrop(image, plan.groundPlan.backdropTransform, plan);
    if (await save((store) => setBackdrop(store, productionId, image.fileKey, transform)))
      chooseTool('backdrop');
  });
}
