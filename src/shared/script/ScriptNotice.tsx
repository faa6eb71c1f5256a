import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DraftStatus } from '../../database/repositories/draftSummaries';
import { Notice } from '../components/Notice';
import { CONTENT_MAX_WIDTH, spacing } from '../constants/theme';
import { useCanEdit } from '../hooks/useCanEdit';
import { useStoredFile } from '../hooks/useStoredFile';
import type { OpenScript } from './openScript';

interface ScriptNoticeProps {
  script: OpenScript;
  /** Undefined while it loads. */
  status: DraftStatus | undefined;
  onPlaceCues: (cueIds: string[]) => void;
}

/** The most urgent reason, if there is one, why the pages below do not show the whole book. */
export function ScriptNotice({ script, status, onPlaceCues }: ScriptNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { productionId } = script;
  const canEdit = useCanEdit(productionId);
  const { refusal } = useStoredFile(productionId, script.scriptFile.fileKey);
  const { reviewCount = 0, unplacedCueIds = [] } = status ?? {};

  function getNotice(): ComponentProps<typeof Notice> | null {
    if (script.isPreviousDraft)
      return { icon: 'cloud-download-outline', message: t('script.notices.previousDraft') };
    if (refusal) {
      const action = {
        label: t('script.notices.details'),
        onPress: () => navigation.navigate('ScriptDrafts', { productionId }),
      };
      return {
        icon: 'cloud-offline-outline',
        tone: 'danger',
        message: t('script.notices.uploadRefused'),
        action,
      };
    }
    if (reviewCount > 0) {
      const action = {
        label: t('script.notices.reviewAction'),
        onPress: () => navigation.navigate('AnchorReview', { productionId }),
      };
      return {
        icon: 'alert-circle',
        tone: 'warning',
        message: t('script.notices.review', { count: reviewCount }),
        action,
      };
    }
    if (unplacedCueIds.length === 0) return null;
    const action = canEdit
      ? { label: t('script.notices.placeAction'), onPress: () => onPlaceCues(unplacedCueIds) }
      : undefined;
    return {
      icon: 'flag-outline',
      message: t('script.notices.unplaced', { count: unplacedCueIds.length }),
      action,
    };
  }

  const notice = getNotice();
  return (
    notice && (
      <View style={styles.container}>
        <Notice {...notice} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
