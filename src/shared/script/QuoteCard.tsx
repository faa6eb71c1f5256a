import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import type { ScriptSelection } from '../../domain/anchors/anchorLocations';
import { getQuoteContext } from '../../domain/anchors/wordSelection';
import { AppText } from '../components/AppText';
import { colors, fonts, radii, spacing } from '../constants/theme';
import { usePageWords } from '../pdf/usePdfQueries';
import type { OpenScript } from './openScript';
import { getPageName } from './scriptText';

const CONTEXT_WORD_COUNT = 3;
const HIGHLIGHT_ALPHA = '66';

interface QuoteCardProps {
  script: OpenScript;
  selection: ScriptSelection;
  /** #rrggbb. */
  color: string;
}

/** The selected words among their neighbours, on paper. */
export function QuoteCard({ script, selection, color }: QuoteCardProps): ReactElement {
  const { t } = useTranslation();
  const words = usePageWords(script.path, selection.page).data ?? [];
  const context = selection.quoteText ? getQuoteContext(words, selection.rect, CONTEXT_WORD_COUNT) : null;
  // The rectangle of a selection over several lines, or of one under review, holds other words too.
  const { before = '', after = '' } = context?.quote === selection.quoteText ? context : {};
  return (
    <View style={styles.card}>
      <AppText color={colors.textOnBright} numberOfLines={3} style={styles.quote}>
        {before && `${before} `}
        <Text style={[styles.selectedWords, { backgroundColor: color + HIGHLIGHT_ALPHA }]}>
          {selection.quoteText || t('script.markedArea')}
        </Text>
        {after && ` ${after}`}
      </AppText>
      <AppText variant="caption" color={colors.raised}>
        {getPageName(t, script.scriptFile, selection.page)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.paper,
  },
  quote: { flex: 1 },
  selectedWords: { fontFamily: fonts.semibold },
});
