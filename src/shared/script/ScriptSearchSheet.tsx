import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getPageLabel } from '../../domain/anchors/pageLabels';
import type { PageSelection } from '../../domain/anchors/wordSelection';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { ListRow } from '../components/ListRow';
import { RecyclingList } from '../components/RecyclingList';
import { SearchField } from '../components/SearchField';
import { Sheet } from '../components/Sheet';
import { BAR_MAX_FONT_SCALE, colors, spacing } from '../constants/theme';
import { CueFlag } from './CueFlag';
import { CUE_ROW_FLAG_WIDTH, CueRow } from './CueRow';
import type { OpenScript } from './openScript';
import { describeCueTiming, getPageName } from './scriptText';
import type { ScriptNavigation } from './useScriptNavigation';
import { MAX_PHRASE_MATCH_COUNT, useScriptSearch, type SearchResult } from './useScriptSearch';

interface ScriptSearchSheetProps {
  script: Pick<OpenScript, 'productionId' | 'path' | 'scriptFile'>;
  navigation: Pick<ScriptNavigation, 'goToPage' | 'goToSelection'>;
  /** Called when the chosen result is words of the script, so that they can be marked. */
  onFindPhrase: (selection: PageSelection) => void;
  onClose: () => void;
}

export function ScriptSearchSheet({
  script,
  navigation,
  onFindPhrase,
  onClose,
}: ScriptSearchSheetProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const { results, textStatus } = useScriptSearch(script, query);
  const getName = (page: number): string => getPageName(t, script.scriptFile, page);

  function openResult(result: SearchResult): void {
    onClose();
    if (result.kind === 'page') navigation.goToPage(result.page);
    else if (result.kind === 'cue') navigation.goToSelection(result.cue.location);
    else if (result.kind === 'note') navigation.goToSelection(result.note.location);
    else {
      navigation.goToSelection(result.selection);
      onFindPhrase(result.selection);
    }
  }

  function renderResult({ item: result }: { item: SearchResult }): ReactElement {
    const onPress = (): void => openResult(result);
    switch (result.kind) {
      case 'page':
        return (
          <ListRow
            icon="document-text-outline"
            title={t('script.search.goToPage', { label: getPageLabel(script.scriptFile, result.page) })}
            onPress={onPress}
          />
        );
      case 'cue':
        return (
          <CueRow
            flag={<CueFlag cue={result.cue} maxWidth={CUE_ROW_FLAG_WIDTH} />}
            title={result.cue.text || describeCueTiming(t, result.cue)}
            subtitle={getName(result.cue.location.page)}
            onPress={onPress}
          />
        );
      case 'note':
        return (
          <CueRow
            flag={<Badge label={t('script.noteNamed', { number: result.note.number })} />}
            title={result.note.text}
            subtitle={getName(result.note.location.page)}
            onPress={onPress}
          />
        );
      case 'phrase': {
        const { before, quote, after } = result.context;
        const title = (
          <>
            {before}{' '}
            <AppText variant="bodyStrong" color={colors.accentText}>
              {quote}
            </AppText>{' '}
            {after}
          </>
        );
        return (
          <CueRow
            flag={
              <AppText variant="secondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                {getName(result.selection.page)}
              </AppText>
            }
            title={title}
            onPress={onPress}
          />
        );
      }
    }
  }

  function getFooterMessage(): string | null {
    if (textStatus === 'failed') return t('script.search.failed');
    if (textStatus === 'empty' && results.length === 0) return t('script.search.noText');
    if (query.trim() === '') return t('script.search.hint');
    if (textStatus === 'loading') return t('script.search.reading');
    if (results.length === 0) return t('script.search.noResults', { query: query.trim() });
    const isTruncated =
      results.filter((result) => result.kind === 'phrase').length === MAX_PHRASE_MATCH_COUNT;
    return isTruncated ? t('script.search.truncated', { count: MAX_PHRASE_MATCH_COUNT }) : null;
  }

  return (
    <Sheet title={t('script.search.title')} onClose={onClose} hasOwnScrolling>
      <SearchField
        label={t('script.search.label')}
        placeholder={t('script.search.label')}
        autoFocus
        autoCapitalize="none"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => results[0] && openResult(results[0])}
      />
      <RecyclingList
        data={results}
        renderItem={renderResult}
        getItemType={(result) => result.kind}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottom }}
        ListFooterComponent={
          <AppText variant="secondary" isCentered aria-live="polite" style={styles.message}>
            {getFooterMessage()}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { padding: spacing.xl },
});
