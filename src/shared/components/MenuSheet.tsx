import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { ScrollContent } from './ScrollContent';
import { SheetFrame } from './SheetFrame';

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A list of actions, open while it is mounted. It calls `onClose`, then the chosen item's `onPress`. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const [chosenItem, setChosenItem] = useState<MenuItem | null>(null);

  function runItem(item: MenuItem | null): void {
    // The item may open another menu in this same component.
    setChosenItem(null);
    onClose();
    item?.onPress();
  }

  // iOS ignores a picker, share sheet or modal that is presented before this modal is dismissed.
  const chooseItem = Platform.OS === 'ios' ? setChosenItem : runItem;

  return (
    <SheetFrame
      label={title}
      isVisible={chosenItem === null}
      onRequestClose={onClose}
      onDismiss={() => runItem(chosenItem)}
    >
      <ScrollContent contentContainerStyle={styles.content}>
        <AppText role="heading" variant="secondary" isCentered style={styles.title}>
          {title}
        </AppText>
        {items.map((item) => (
          <ListRow
            key={item.label}
            icon={item.icon}
            title={item.label}
            subtitle={item.description}
            isDestructive={item.isDestructive}
            isDisabled={item.isDisabled}
            hasChevron={false}
            onPress={() => chooseItem(item)}
          />
        ))}
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
          style={styles.cancelButton}
        />
      </ScrollContent>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: spacing.xs },
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  cancelButton: { marginTop: spacing.sm, marginHorizontal: spacing.md },
});
