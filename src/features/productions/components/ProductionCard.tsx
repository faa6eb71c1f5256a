import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Production } from '../../../domain/entities';
import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { TONES } from '../../../shared/constants/tones';
import { ChartThumbnail } from '../../../shared/stage/ChartThumbnail';
import { describeLastSync, describeSyncState, type SyncState } from '../describeSyncState';
import { useCurrentChart } from '../hooks/useCurrentChart';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useSyncState } from '../hooks/useSyncState';
import { cardStyles as styles } from '../styles/cardStyles';

function SyncLines({ state }: { state: SyncState }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, label } = describeSyncState(state);
  const lastSync = describeLastSync(state.lastSyncedAt, useCurrentTime());
  const isSynced = tone === 'success';
  return (
    <>
      <View style={styles.statusRow}>
        <Badge label={t(`common.roles.${state.role}`)} />
        <View style={styles.status}>
          <Icon name={icon} size={15} color={TONES[tone].iconColor} />
          <AppText variant="secondary" style={styles.statusLabel}>
            {isSynced ? lastSync : label}
          </AppText>
        </View>
      </View>
      {!isSynced && state.hasAllRows && <AppText variant="caption">{lastSync}</AppText>}
    </>
  );
}

export function ProductionCard({
  production,
  onPress,
}: {
  production: Production;
  onPress: () => void;
}): ReactElement {
  const syncState = useSyncState(production.id);
  const chart = useCurrentChart(production.id);
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <ChartThumbnail productionId={production.id} chartId={chart?.id ?? null} width={96} />
        <View style={styles.texts}>
          <AppText variant="header" numberOfLines={4}>
            {production.title}
          </AppText>
          {production.venueNote ? (
            <AppText variant="secondary" numberOfLines={2}>
              {production.venueNote}
            </AppText>
          ) : null}
          {syncState && <SyncLines state={syncState} />}
        </View>
      </Card>
    </Touchable>
  );
}
