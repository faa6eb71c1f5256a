import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors } from '../constants/theme';
import type { MarginItem } from './openScript';

const WARNING_SIZE = 13;

interface MarginButtonProps {
  item: MarginItem;
  label: string;
  hasWarning?: boolean;
  onPressItem?: (item: MarginItem) => void;
  onLongPressItem?: (item: MarginItem) => void;
  /** The area that can be pressed, which may be larger than `children`. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An item of a margin: a button if it can be pressed, and a labelled picture otherwise. */
export function MarginButton({
  item,
  label,
  hasWarning,
  onPressItem,
  onLongPressItem,
  style,
  children,
}: MarginButtonProps): ReactElement {
  const content = hasWarning ? (
    <View>
      {children}
      <View style={styles.warning}>
        <Icon name="alert" size={WARNING_SIZE - 3} color={colors.textOnAccent} />
      </View>
    </View>
  ) : (
    children
  );
  if (!onPressItem) {
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPressItem(item)}
      onLongPress={onLongPressItem && (() => onLongPressItem(item))}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  warning: {
    position: 'absolute',
    top: -WARNING_SIZE / 2,
    right: -3,
    width: WARNING_SIZE,
    height: WARNING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: WARNING_SIZE / 2,
    backgroundColor: colors.danger,
  },
});
