import { useMemo } from 'react';
import { useAdapters } from '../hooks/useAdapters';
import { usePdfClient } from '../pdf/usePdfClient';
import type { PrintServices } from './printDocument';

export function usePrintServices(): PrintServices {
  const { printer, fileStorage } = useAdapters();
  const pdf = usePdfClient();
  return useMemo(() => ({ printer, fileStorage, pdf }), [printer, fileStorage, pdf]);
}
