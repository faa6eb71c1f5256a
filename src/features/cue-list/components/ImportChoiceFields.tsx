import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CueListFile } from '../../../domain/cueLists/types';
import { RowGroup } from '../../../shared/components/Card';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { CUE_COLORS, CUE_ICONS, CUE_TYPES } from '../../../shared/constants/cueTypes';
import type { ImportChoices } from '../hooks/useImportPlan';
import { describeList } from '../importText';
import { CheckRow } from './CheckRow';

interface ImportChoiceFieldsProps {
  file: CueListFile;
  choices: ImportChoices;
  onChange: (choices: Partial<ImportChoices>) => void;
}

/** Asks only what the file leaves open: which of its lists, and of which type its bare numbers are. */
export function ImportChoiceFields({ file, choices, onChange }: ImportChoiceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const hasUntypedCues = file.lists[choices.listIndex]!.cues.some(({ type }) => type === null);
  return (
    <>
      {file.lists.length > 1 && (
        <View role="radiogroup" aria-label={t('cueList.import.list')}>
          <RowGroup>
            {file.lists.map((list, listIndex) => (
              <CheckRow
                key={list.number}
                role="radio"
                title={describeList(t, list)}
                isChecked={listIndex === choices.listIndex}
                onPress={() => onChange({ listIndex })}
              />
            ))}
          </RowGroup>
        </View>
      )}
      {hasUntypedCues && (
        <SegmentedControl
          label={t('cueList.import.type')}
          options={CUE_TYPES.map((value) => ({
            value,
            label: t(`common.cueTypes.${value}`),
            icon: CUE_ICONS[value],
            iconColor: CUE_COLORS[value],
          }))}
          value={choices.defaultType}
          onChange={(defaultType) => onChange({ defaultType })}
        />
      )}
    </>
  );
}
