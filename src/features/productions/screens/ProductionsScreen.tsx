import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listProductions } from '../../../database/repositories/productions';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconButton } from '../../../shared/components/IconButton';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Screen } from '../../../shared/components/Screen';
import { TabHeader } from '../../../shared/components/TabHeader';
import { AccountNotices } from '../../../shared/credentials/AccountNotices';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import { InvitationCard } from '../components/InvitationCard';
import { ProductionCard } from '../components/ProductionCard';
import { ProductionFormSheet } from '../components/ProductionFormSheet';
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
  const invitations = useInvitations();
  const isAwaitingFirstPull = useSyncStatus(
    (status) => !status.hasPulled && status.isOnline && !status.failure,
  );
  const [isCreating, setIsCreating] = useState(false);
  const items = [...invitations, ...(productions ?? [])];

  function renderContent(): ReactElement {
    if (!productions || (items.length === 0 && isAwaitingFirstPull)) return <LoadingState />;
    if (items.length === 0) {
      return (
        <EmptyState icon="albums" title={t('productions.emptyTitle')} message={t('productions.emptyMessage')}>
          <Button icon="add" label={t('productions.create')} onPress={() => setIsCreating(true)} />
        </EmptyState>
      );
    }
    return (
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => ('productionTitle' in item ? 'invitation' : 'production')}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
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
          <IconButton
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
