import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupBy } from '../../../domain/collections';
import { Button } from '../../../shared/components/Button';
import { CardList } from '../../../shared/components/CardList';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListRow } from '../../../shared/components/ListRow';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useRowCount } from '../../../shared/hooks/useRows';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useDisplayedScript } from '../../../shared/pdf/useDisplayedScript';
import { CHECK_KINDS, CHECKS } from '../checks';
import { PassedChecks } from '../components/PassedChecks';
import { ValidationSummary } from '../components/ValidationSummary';
import { describeIssue } from '../describeIssue';
import { useOpenIssue } from '../hooks/useOpenIssue';
import { useValidationIssues } from '../hooks/useValidationIssues';
import { validationStyles as styles } from '../styles/validationStyles';

export function ProductionValidationScreen({
  route,
  navigation,
}: ScreenProps<'ProductionValidation'>): ReactElement {
  const { t } = useTranslation();
  const { productionId } = route.params;
  const canEdit = useCanEdit(productionId);
  const isOnline = useSyncStatus((status) => status.isOnline);
  const script = useDisplayedScript(productionId);
  const issues = useValidationIssues(productionId, script && script.scriptFile.id);
  const cueCount = useRowCount('cue', productionId);
  const chartCount = useRowCount('chart', productionId);
  const openIssue = useOpenIssue(productionId, Boolean(script?.path));
  const context = { scriptFile: script?.scriptFile ?? null, isOnline };

  function renderContent(): ReactElement {
    if (!issues || cueCount === undefined || chartCount === undefined) return <LoadingState />;
    if (issues.length + cueCount + chartCount === 0) {
      return (
        <EmptyState
          icon="shield-checkmark"
          title={t('validation.empty.title')}
          message={t('validation.empty.message')}
        >
          {canEdit && (
            <Button
              label={t('validation.empty.action')}
              onPress={() => navigation.navigate('Script', { productionId })}
            />
          )}
        </EmptyState>
      );
    }
    const issuesByKind = groupBy(issues, ({ kind }) => kind);
    const sections = CHECK_KINDS.map((kind) => ({
      key: kind,
      title: t(`validation.checks.${kind}.heading`),
      items: (issuesByKind.get(kind) ?? []).map((issue, index) => ({ key: `${kind}:${index}`, issue })),
    }));
    return (
      <CardList
        sections={sections}
        getItemKey={({ key }) => key}
        renderItem={({ issue }) => (
          <ListRow
            {...CHECKS[issue.kind]}
            {...describeIssue(t, issue, context)}
            onPress={() => openIssue(issue)}
          />
        )}
        header={<ValidationSummary issueCount={issues.length} canEdit={canEdit} />}
        footer={<PassedChecks kinds={CHECK_KINDS.filter((kind) => !issuesByKind.has(kind))} />}
      />
    );
  }

  return (
    <Screen>
      <NavigationHeader title={t('validation.title')} />
      <View style={styles.column}>{renderContent()}</View>
    </Screen>
  );
}
