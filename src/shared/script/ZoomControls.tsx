import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconOnlyButton } from '../components/IconOnlyButton';
import { colors, radii, spacing } from '../constants/theme';
import { MAX_ZOOM, ZOOM_STEP, type TextZoom } from './scriptColumns';

interface ZoomControlsProps {
  zoom: TextZoom;
  onZoomBy: (factor: number) => void;
}

/** One button in the corner of the pages, which opens into Smaller text and Larger text. */
export const ZoomControls = memo(function ZoomControls({ zoom, onZoomBy }: ZoomControlsProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.controls}>
      {isOpen && (
        <>
          <IconOnlyButton
            icon="remove"
            color={colors.text}
            label={t('script.zoom.smaller')}
            isDisabled={zoom === 'margins'}
            onPress={() => onZoomBy(1 / ZOOM_STEP)}
          />
          <IconOnlyButton
            icon="add"
            color={colors.text}
            label={t('script.zoom.larger')}
            isDisabled={zoom === MAX_ZOOM}
            onPress={() => onZoomBy(ZOOM_STEP)}
          />
        </>
      )}
      <IconOnlyButton
        icon={isOpen ? 'checkmark' : 'text'}
        size={20}
        color={isOpen ? colors.accentText : colors.textSecondary}
        label={t(isOpen ? 'script.zoom.close' : 'script.zoom.open')}
        onPress={() => setIsOpen(!isOpen)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
