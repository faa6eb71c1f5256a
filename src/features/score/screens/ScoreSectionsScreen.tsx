import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { listSectionSummaries, type SectionSummary } from '../../../database/repositories/scoreSections';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { LoadingState } from '../../../shared/components/LoadingState';
import { RecyclingList } from '../../../shared/components/RecyclingList';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useUndo } from '../../../shared/hooks/useUndo';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useScoreLinks } from '../../../shared/score/useScoreLinks';
import { SectionCard } from '../components/SectionCard';
import { SectionFormSheet } from '../components/SectionFormSheet';
import { SectionMenuSheet } from '../components/SectionMenuSheet';
import { scoreSectionsStyles as styles } from '../styles/scoreSectionsStyles';

type OpenSheet = { name: 'form'; section?: SectionSummary } | { name: 'menu'; section: SectionSummary };

export function ScoreSectionsScreen({ route, navigation }: ScreenProps<'ScoreSections'>): ReactElement {
  const { t } = useTranslation();
  const { productionId } = route.params;
  const { bottom } = useSafeAreaInsets();
  const canEdit = useCanEdit(productionId);
  const { canUndo, undo } = useUndo(productionId, 'score');
  const links = useScoreLinks(productionId);
  const sections = useLocalQuery({
    key: ['sectionSummaries'],
    productionId,
    topics: ['scoreSection', 'scoreBar'],
    read: (store) => listSectionSummaries(store, productionId),
  });
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const openSection = (sectionId: string): void => navigation.navigate('Score', { productionId, sectionId });
  const closeSheet = (): void => setSheet(null);
  const addButton = canEdit && (
    <Button icon="add" label={t('score.sections.add')} onPress={() => setSheet({ name: 'form' })} />
  );

  function renderContent(): ReactElement {
    if (!sections || !links) return <LoadingState />;
    if (sections.length === 0) {
      const message = t(canEdit ? 'score.sections.emptyMessage' : 'score.sections.emptyViewerMessage');
      return (
        <EmptyState icon="musical-notes" title={t('score.sections.emptyTitle')} message={message}>
          {addButton}
        </EmptyState>
      );
    }
    return (
      <>
        <View style={styles.column}>
          <RecyclingList
            data={sections}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ ...styles.list, paddingBottom: canEdit ? 0 : bottom }}
            renderItem={({ item: section }) => (
              <SectionCard
                productionId={productionId}
                section={section}
                links={links.filter((link) => link.sectionId === section.id)}
                onOpen={() => openSection(section.id)}
                onOpenMenu={canEdit ? () => setSheet({ name: 'menu', section }) : undefined}
              />
            )}
          />
        </View>
        {addButton && <BottomBar>{addButton}</BottomBar>}
      </>
    );
  }

  const sectionCountText = sections?.length
    ? t('score.sections.count', { count: sections.length })
    : undefined;
  return (
    <Screen>
      <NavigationHeader
        title={t('score.title')}
        subtitle={canEdit ? sectionCountText : t('common.viewOnly')}
        right={
          canEdit && (
            <IconOnlyButton
              icon="arrow-undo-outline"
              label={t('common.undo')}
              isDisabled={!canUndo}
              onPress={undo}
            />
          )
        }
      />
      {renderContent()}
      {sheet?.name === 'form' && (
        <SectionFormSheet
          productionId={productionId}
          section={sheet.section}
          onCreated={openSection}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'menu' && sections && (
        <SectionMenuSheet
          productionId={productionId}
          section={sheet.section}
          sections={sections}
          onEdit={() => setSheet({ ...sheet, name: 'form' })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
