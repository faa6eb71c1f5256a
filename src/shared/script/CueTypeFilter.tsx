import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CueType } from '../../domain/entities';
import { Chip } from '../components/Chip';
import { ChipRow } from '../components/ChipRow';
import { CUE_COLORS, CUE_ICONS, CUE_TYPES } from '../constants/cueTypes';

interface CueTypeFilterProps {
  /** Empty for all types. */
  selectedTypes: CueType[];
  onChange: (types: CueType[]) => void;
  /** Further chips, after the types. */
  children?: ReactNode;
}

export const CueTypeFilter = memo(function CueTypeFilter({
  selectedTypes,
  onChange,
  children,
}: CueTypeFilterProps): ReactElement {
  const { t } = useTranslation();

  function toggleType(toggledType: CueType): void {
    const types = CUE_TYPES.filter((type) => selectedTypes.includes(type) !== (type === toggledType));
    onChange(types.length === CUE_TYPES.length ? [] : types);
  }

  return (
    <ChipRow>
      <Chip
        label={t('callingScript.allTypes')}
        isSelected={selectedTypes.length === 0}
        onPress={() => onChange([])}
      />
      {CUE_TYPES.map((type) => (
        <Chip
          key={type}
          icon={CUE_ICONS[type]}
          iconColor={CUE_COLORS[type]}
          label={t(`common.cueTypes.${type}`)}
          isSelected={selectedTypes.includes(type)}
          onPress={() => toggleType(type)}
        />
      ))}
      {children}
    </ChipRow>
  );
});
