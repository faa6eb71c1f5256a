import type { Adapters } from '../../adapters/types';
import { createRequiredContext } from '../utils/createRequiredContext';

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersContext');
