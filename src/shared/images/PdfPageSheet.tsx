import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { RecyclingList } from '../components/RecyclingList';
import { Sheet } from '../components/Sheet';
import { Touchable } from '../components/Touchable';
import { colors, radii, spacing } from '../constants/theme';
import { usePageImage } from '../pdf/usePdfQueries';

const THUMBNAIL_WIDTH_PIXELS = 480;

interface PdfPageSheetProps {
  path: string;
  pageCount: number;
  onChoose: (page: number) => void;
  onClose: () => void;
}

function PageThumbnail({
  path,
  page,
  onPress,
}: {
  path: string;
  page: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { data, isError } = usePageImage({
    path,
    page,
    widthPixels: THUMBNAIL_WIDTH_PIXELS,
    variant: 'white',
  });
  const label = t('images.page', { page });
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.cell}>
      <View style={styles.frame}>
        {data && (
          <Image
            source={{ uri: data.uri }}
            recyclingKey={data.uri}
            accessibilityLabel=""
            contentFit="contain"
            style={styles.image}
          />
        )}
        {!data &&
          (isError ? (
            <Icon name="alert-circle-outline" />
          ) : (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ))}
      </View>
      <AppText variant="secondary" isCentered isTabular>
        {label}
      </AppText>
    </Touchable>
  );
}

export function PdfPageSheet({ path, pageCount, onChoose, onClose }: PdfPageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Sheet title={t('images.choosePage')} hasOwnScrolling onClose={onClose}>
      <RecyclingList
        data={Array.from({ length: pageCount }, (_, index) => index + 1)}
        numColumns={2}
        keyExtractor={String}
        renderItem={({ item: page }) => (
          <PageThumbnail path={path} page={page} onPress={() => onChoose(page)} />
        )}
        contentContainerStyle={{ paddingHorizontal: spacing.sm, paddingBottom: bottom }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: { gap: spacing.xs, padding: spacing.sm },
  frame: {
    height: 176,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.background,
    borderRadius: radii.md,
  },
  image: { width: '100%', height: '100%' },
});
