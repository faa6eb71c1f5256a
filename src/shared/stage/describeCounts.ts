import type { TFunction } from 'i18next';
import type { ChartCountRange } from '../../domain/stage/chartDetails';
