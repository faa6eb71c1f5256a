import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useConfirm } from '../hooks/useConfirm';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { BottomBar } from './BottomBar';
import { Button } from './Button';
import { HeaderBar } from './HeaderBar';
import { ScrollContent } from './ScrollContent';
import { SheetFrame } from './SheetFrame';

/** In a lower window, as on a phone in landscape, the header and footer would fill the space above the keyboard. */
const MIN_HEIGHT_FOR_BARS_WITH_KEYBOARD = 500;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** The main action, pinned above the keyboard. */
  footer?: ReactNode;
  headerRight?: ReactNode;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
  /** Gives `children` the full height and no scroll view, for a virtualised list. */
  hasOwnScrolling?: boolean;
}

/**
 * A form or picker, open while it is mounted. A second sheet either replaces it or goes inside it.
 * The inner one must close first: if both unmount together, iOS dismisses only that one.
 */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  headerRight,
  hasUnsavedChanges,
  hasOwnScrolling,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { height } = useWindowDimensions();
  const hasBars = !useIsKeyboardVisible() || height >= MIN_HEIGHT_FOR_BARS_WITH_KEYBOARD;

  async function requestClose(): Promise<void> {
    const canClose =
      !hasUnsavedChanges ||
      (await confirm({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <SheetFrame label={title} onRequestClose={requestClose} isFullHeight={hasOwnScrolling}>
      {hasBars && (
        <HeaderBar
          title={title}
          left={
            <Button
              variant="plain"
              label={t(footer ? 'common.cancel' : 'common.close')}
              onPress={requestClose}
              style={styles.closeButton}
            />
          }
          right={headerRight}
        />
      )}
      {hasOwnScrolling ? (
        <View style={styles.body}>{children}</View>
      ) : (
        <ScrollContent contentContainerStyle={[styles.form, footer ? styles.formAboveFooter : null]}>
          {children}
        </ScrollContent>
      )}
      {footer && hasBars ? <BottomBar>{footer}</BottomBar> : null}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginLeft: spacing.xs },
  body: { flex: 1 },
  form: { gap: spacing.lg },
  formAboveFooter: { paddingBottom: spacing.xl },
});
