import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** A card of rows with dividers between them, under an optional heading. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      {title ? (
        <AppText role="heading" variant="overline" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
  },
  group: { gap: spacing.sm },
  title: { marginTop: spacing.sm, marginLeft: spacing.xs },
  divider: { height: 1, backgroundColor: colors.border },
});
