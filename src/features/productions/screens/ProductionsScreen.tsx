import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { REMOVAL_NOTICES_KEY, type RemovalNotice } from '../../../database/removalNotices';
import { listProductions } from '../../../database/repositories/productions';
import { ACCOUNT_SCOPE } from '../../../database/settings';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { LoadingState } from '../../../shared/components/LoadingState';
import { RecyclingList } from '../../../shared/components/RecyclingList';
import { Screen } from '../../../shared/components/Screen';
import { TabHeader } from '../../../shared/components/TabHeader';
import { AccountNotices } from '../../../shared/credentials/AccountNotices';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useSetting } from '../../../shared/hooks/useSetting';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { InvitationCard } from '../components/InvitationCard';
import { ProductionCard } from '../components/ProductionCard';
import { ProductionFormSheet } from '../components/ProductionFormSheet';
import { RemovalNoticeCard } from '../components/RemovalNoticeCard';
import { useInvitations } from '../hooks/useInvitations';
import { productionsScreenStyles as styles } from '../styles/productionsScreenStyles';

export function ProductionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const productions = useLocalQuery({
    key: ['productions'],
    productionId: null,
    topics: ['production'],
    read: listProductions,
  });
  const removalNotices = useSetting<RemovalNotice[]>(ACCOUNT_SCOPE, REMOVAL_NOTICES_KEY);
  const invitations = useInvitations();
  const isAwaitingFirstPull = useSyncStatus(
    (status) => !status.hasPulled && status.isOnline && !status.failure,
  );
  const [isCreating, setIsCreating] = useState(false);
  const items = [...invitations, ...(productions ?? [])];

  const removalCards = (
    <>
      {removalNotices?.map((notice) => (
        <View key={notice.id} style={styles.item}>
          <RemovalNoticeCard notice={notice} />
        </View>
      ))}
    </>
  );

  function renderContent(): ReactElement {
    const isLoading = !productions || removalNotices === undefined;
    if (isLoading || (items.length === 0 && isAwaitingFirstPull)) return <LoadingState />;
    if (items.length === 0) {
      return (
        <ScrollView contentContainerStyle={styles.emptyList}>
          <View style={styles.notices}>{removalCards}</View>
          <EmptyState
            icon="albums"
            title={t('productions.emptyTitle')}
            message={t('productions.emptyMessage')}
          >
            <Button icon="add" label={t('productions.create')} onPress={() => setIsCreating(true)} />
          </EmptyState>
        </ScrollView>
      );
    }
    return (
      <RecyclingList
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => ('productionTitle' in item ? 'invitation' : 'production')}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={removalCards}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {'productionTitle' in item ? (
              <InvitationCard invitation={item} />
            ) : (
              <ProductionCard
                production={item}
                onPress={() => navigation.navigate('ProductionHome', { productionId: item.id })}
              />
            )}
          </View>
        )}
      />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('productions.title')}
        right={
          <IconOnlyButton
            icon="add-circle"
            size={32}
            label={t('productions.newProduction')}
            onPress={() => setIsCreating(true)}
          />
        }
      />
      <View style={styles.column}>
        <View style={styles.notices}>
          <AccountNotices />
        </View>
        {renderContent()}
      </View>
      {isCreating && <ProductionFormSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
