import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  dismissRejectedActions,
  listRejectedActions,
  markRejectedActionsSeen,
  type RejectedAction,
} from '../../../database/rejectedChanges';
import { REJECTED_CHANGES_TOPIC } from '../../../database/topics';
import { AppText } from '../../../shared/components/AppText';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadingState } from '../../../shared/components/LoadingState';
import { RecyclingList } from '../../../shared/components/RecyclingList';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useConfirm } from '../../../shared/hooks/useConfirm';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useSave } from '../../../shared/hooks/useSave';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { RejectedActionCard } from '../components/RejectedActionCard';
import { productionsScreenStyles as styles } from '../styles/productionsScreenStyles';

export function RejectedChangesScreen({ route }: ScreenProps<'RejectedChanges'>): ReactElement {
  const { productionId } = route.params;
  const { t } = useTranslation(undefined, { keyPrefix: 'productions.rejected' });
  const confirm = useConfirm();
  const save = useSave();
  const actions = useLocalQuery({
    key: ['rejectedActions'],
    productionId,
    topics: [REJECTED_CHANGES_TOPIC],
    read: (store) => listRejectedActions(store, productionId),
  });
  const hasUnseenAction = actions?.some((action) => !action.isSeen);

  useEffect(() => {
    if (hasUnseenAction) void save((store) => markRejectedActionsSeen(store, productionId));
  }, [hasUnseenAction, productionId, save]);

  function dismissActions(dismissedActions: RejectedAction[]): void {
    const actionIds = dismissedActions.map((action) => action.actionId);
    void save((store) => dismissRejectedActions(store, productionId, actionIds));
  }

  async function confirmDismissAll(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('dismissAllTitle'),
      message: t('dismissAllMessage'),
      confirmLabel: t('dismissAll'),
      isDestructive: true,
    });
    if (isConfirmed) dismissActions(actions ?? []);
  }

  return (
    <Screen>
      <NavigationHeader title={t('title')} />
      {!actions && <LoadingState />}
      {actions?.length === 0 && (
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      )}
      {actions && actions.length > 0 && (
        <>
          <View style={styles.column}>
            <RecyclingList
              data={actions}
              keyExtractor={(action) => action.actionId}
              contentContainerStyle={styles.list}
              ListHeaderComponent={<AppText variant="secondary">{t('intro')}</AppText>}
              renderItem={({ item }) => (
                <View style={styles.item}>
                  <RejectedActionCard action={item} onDismiss={() => dismissActions([item])} />
                </View>
              )}
            />
          </View>
          <BottomBar>
            <Button variant="secondary" label={t('dismissAll')} onPress={confirmDismissAll} />
          </BottomBar>
        </>
      )}
    </Screen>
  );
}
