import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScriptFile } from '../../domain/entities';
import { TEXT_LIMITS } from '../../domain/limits';
import { SegmentedControl } from '../components/SegmentedControl';
import { SwitchRow } from '../components/SwitchRow';
import { TextField } from '../components/TextField';
import { CUE_COLORS, CUE_ICONS, CUE_TYPES } from '../constants/cueTypes';
import { CueNumberField } from './CueNumberField';
import type { CueForm } from './useCueForm';

interface CueFieldsProps {
  form: CueForm;
  scriptFile: ScriptFile | null;
  /** Shown between the type and the number. */
  children?: ReactNode;
}

export function CueFields({ form, scriptFile, children }: CueFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = form;
  return (
    <>
      <SegmentedControl
        label={t('script.cue.type')}
        isLabelHidden
        options={CUE_TYPES.map((type) => ({
          value: type,
          label: t(`common.cueTypes.${type}`),
          icon: CUE_ICONS[type],
          iconColor: CUE_COLORS[type],
        }))}
        value={values.type}
        onChange={form.setType}
      />
      {children}
      <CueNumberField
        scriptFile={scriptFile}
        value={values.number}
        onChange={(number) => setValues({ number })}
        duplicate={form.duplicate}
        suggestion={form.suggestion}
      />
      <TextField
        label={t('script.details.go')}
        placeholder={t('script.cue.goPlaceholder')}
        value={values.text}
        onChangeText={(text) => setValues({ text })}
        maxCodePoints={TEXT_LIMITS.cue.text}
        returnKeyType="done"
      />
      {!values.isAutoFollow && (
        <TextField
          label={t('script.details.standby')}
          placeholder={t('script.cue.standbyPlaceholder', { number: values.number })}
          value={values.standbyText}
          onChangeText={(standbyText) => setValues({ standbyText })}
          maxCodePoints={TEXT_LIMITS.cue.standbyText}
          returnKeyType="done"
        />
      )}
      <SwitchRow
        label={t('script.autoFollow')}
        description={t('script.cue.autoFollowDescription')}
        value={values.isAutoFollow}
        onChange={(isAutoFollow) => setValues({ isAutoFollow })}
      />
    </>
  );
}
