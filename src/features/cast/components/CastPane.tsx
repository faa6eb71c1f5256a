import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPerformer, type Subject } from '../../../domain/stage/stageData';
import type { SubjectKind } from '../../../domain/stage/subjects';
import { AppText } from '../../../shared/components/AppText';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { CONTENT_MAX_WIDTH, spacing } from '../../../shared/constants/theme';
import type { CastData } from '../hooks/useCastData';
import { CastListSheet } from './CastListSheet';
import { PerformerSheet } from './PerformerSheet';
import { SetItemSheet } from './SetItemSheet';
import { SubjectList } from './SubjectList';

type OpenSheet = { type: 'new' | 'castList' } | { type: 'edit'; subject: Subject };

interface CastPaneProps {
  cast: CastData;
  /** The lists that this pane switches between. */
  kinds: readonly [SubjectKind, ...SubjectKind[]];
  canEdit: boolean;
}

export function CastPane({ cast, kinds, canEdit }: CastPaneProps): ReactElement {
  const { t } = useTranslation();
  const [chosenKind, setChosenKind] = useState(kinds[0]);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const kind = kinds.includes(chosenKind) ? chosenKind : kinds[0];

  function renderSheet(openSheet: OpenSheet): ReactElement {
    const common = { productionId: cast.production.id, onClose: () => setSheet(null) };
    const { unit } = cast.production;
    if (openSheet.type === 'edit') {
      const { subject } = openSheet;
      if (isPerformer(subject))
        return <PerformerSheet {...common} cast={cast.performers} performer={subject} />;
      return <SetItemSheet {...common} unit={unit} kind={subject.kind} setItem={subject} />;
    }
    if (openSheet.type === 'castList') return <CastListSheet {...common} cast={cast.performers} />;
    if (kind === 'performer') return <PerformerSheet {...common} cast={cast.performers} />;
    return <SetItemSheet {...common} unit={unit} kind={kind} />;
  }

  return (
    <View style={styles.flexible}>
      <View style={styles.content}>
        <View style={styles.heading}>
          {kinds.length > 1 ? (
            <SegmentedControl
              label={t('cast.kindLabel')}
              isLabelHidden
              options={kinds.map((value) => ({ value, label: t(`cast.kinds.${value}.tab`) }))}
              value={kind}
              onChange={setChosenKind}
            />
          ) : (
            <AppText role="heading" variant="title">
              {t(`cast.kinds.${kind}.tab`)}
            </AppText>
          )}
        </View>
        <SubjectList
          key={kind}
          cast={cast}
          kind={kind}
          onEdit={canEdit ? (subject) => setSheet({ type: 'edit', subject }) : undefined}
        />
      </View>
      {canEdit && (
        <BottomBar style={styles.actions}>
          {kind === 'performer' && (
            <Button
              variant="secondary"
              label={t('cast.paste.open')}
              onPress={() => setSheet({ type: 'castList' })}
              style={styles.action}
            />
          )}
          <Button
            icon="add"
            label={t(`cast.kinds.${kind}.add`)}
            onPress={() => setSheet({ type: 'new' })}
            style={styles.action}
          />
        </BottomBar>
      )}
      {canEdit && sheet && renderSheet(sheet)}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  heading: {
    minHeight: 50,
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1, flexShrink: 1 },
});
