import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findPageByLabel, getPageLabel } from '../../../domain/anchors/pageLabels';
import { buildSearchIndex, findPhrase } from '../../../domain/anchors/scriptSearch';
import { getWordRangeContext, type PageSelection } from '../../../domain/anchors/wordSelection';
import type { ScriptFile } from '../../../domain/entities';
import { AppText } from '../../../shared/components/AppText';
import { RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Sheet } from '../../../shared/components/Sheet';
import { TextField } from '../../../shared/components/TextField';
import { useStoredFile } from '../../../shared/hooks/useStoredFile';
import { useAllWords } from '../../../shared/pdf/usePdfQueries';

const MAX_MATCH_COUNT = 30;
const CONTEXT_WORD_COUNT = 4;

interface DraftSearchSheetProps {
  productionId: string;
  scriptFile: ScriptFile;
  initialQuery: string;
  /** `selection` is null for a page found by its label. */
  onChoose: (page: number, selection: PageSelection | null) => void;
  onClose: () => void;
}

/** Finds a page or words of a draft. Choosing words selects them, so that no drag is needed. */
export function DraftSearchSheet({
  productionId,
  scriptFile,
  initialQuery,
  onChoose,
  onClose,
}: DraftSearchSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  const deferredQuery = useDeferredValue(query);
  const { path } = useStoredFile(productionId, scriptFile.fileKey);
  const { data: pages, isPending } = useAllWords(path, scriptFile.pageCount);
  const index = useMemo(() => buildSearchIndex(pages ?? []), [pages]);
  const matches = useMemo(() => findPhrase(index, deferredQuery, MAX_MATCH_COUNT), [index, deferredQuery]);
  const labelledPage = findPageByLabel(scriptFile, query);
  const describePage = (page: number): string =>
    t('scriptDrafts.review.page', { label: getPageLabel(scriptFile, page) });

  function describeMatch({ page, wordRange }: PageSelection): string {
    const { before, quote, after } = getWordRangeContext(
      pages![page - 1]!,
      ...wordRange!,
      CONTEXT_WORD_COUNT,
    );
    return `${before} ${quote} ${after}`.trim();
  }

  const hasResults = labelledPage !== null || matches.length > 0;
  return (
    <Sheet title={t('scriptDrafts.search.title')} onClose={onClose}>
      <TextField
        label={t('scriptDrafts.search.label')}
        icon="search"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        autoCapitalize="none"
        selectTextOnFocus
      />
      {hasResults && (
        <RowGroup>
          {labelledPage !== null && (
            <ListRow
              icon="document-text"
              title={describePage(labelledPage)}
              onPress={() => onChoose(labelledPage, null)}
            />
          )}
          {matches.map((match) => (
            <ListRow
              key={`${match.page}:${match.wordRange}`}
              title={describeMatch(match)}
              subtitle={describePage(match.page)}
              onPress={() => onChoose(match.page, match)}
            />
          ))}
        </RowGroup>
      )}
      {!hasResults && query.trim() !== '' && (
        <AppText variant="secondary">
          {t(isPending ? 'scriptDrafts.search.reading' : 'scriptDrafts.search.noMatches')}
        </AppText>
      )}
    </Sheet>
  );
}
