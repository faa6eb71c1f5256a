import { useState } from 'react';
import { addScriptFile } from '../../../database/repositories/scriptFiles';
import { useSession } from '../../../shared/hooks/useSession';
import { usePdfClient } from '../../../shared/pdf/usePdfClient';
import { useScriptImport, type ImportedScript, type ScriptImport } from '../../../shared/pdf/useScriptImport';
import { planReplacement, type ReplacementPlan } from '../planReplacement';

interface PendingReplacement {
  plan: ReplacementPlan;
  /** The new draft's PDF. */
  path: string;
  confirm: () => void;
}

interface ScriptReplacement extends ScriptImport {
  /** Set while the import waits for the user to confirm or cancel. */
  pendingReplacement: PendingReplacement | null;
}

/** Imports a draft, and saves it once the user has seen what happens to the anchors. A first script needs no confirmation. */
export function useScriptReplacement(
  productionId: string,
  hasScript: boolean,
  onSaved: (plan: ReplacementPlan) => void,
): ScriptReplacement {
  const session = useSession();
  const pdf = usePdfClient();
  const [pendingReplacement, setPendingReplacement] = useState<PendingReplacement | null>(null);

  async function waitForConfirmation(plan: ReplacementPlan, { path, signal }: ImportedScript): Promise<void> {
    if (signal.aborted) return;
    await new Promise<void>((resolve) => {
      signal.addEventListener('abort', () => resolve());
      setPendingReplacement({ plan, path, confirm: resolve });
    });
    setPendingReplacement(null);
  }

  async function saveReplacement(imported: ImportedScript): Promise<boolean> {
    const plan = await planReplacement(session, pdf, productionId, imported);
    await waitForConfirmation(plan, imported);
    if (imported.signal.aborted) return false;
    await addScriptFile(session.store, productionId, plan.scriptFile, plan.locations);
    onSaved(plan);
    return true;
  }

  return { ...useScriptImport(productionId, hasScript ? saveReplacement : undefined), pendingReplacement };
}
