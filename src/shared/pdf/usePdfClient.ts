import type { PdfClient } from '../../pdf/PdfClient';
import { createRequiredContext } from '../utils/createRequiredContext';

export const [PdfClientContext, usePdfClient] = createRequiredContext<PdfClient>('PdfClientContext');
