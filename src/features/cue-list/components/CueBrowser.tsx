import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EMPTY_CUE_FILTER, type CueFilter } from '../../../domain/cueLists/filterCues';
import type { ScriptCue } from '../../../domain/cues/callingOrder';
import type { ScriptFile } from '../../../domain/entities';
import { Button } from '../../../shared/components/Button';
import { CardList } from '../../../shared/components/CardList';
import { Chip } from '../../../shared/components/Chip';
import { EmptyState } from '../../../shared/components/EmptyState';
import { SearchField } from '../../../shared/components/SearchField';
import { CueFlag } from '../../../shared/script/CueFlag';
import { CUE_ROW_FLAG_WIDTH, CueRow } from '../../../shared/script/CueRow';
import { CueTypeFilter } from '../../../shared/script/CueTypeFilter';
import { buildCueSections } from '../cueSections';
import { describeTiming, listWarnings } from '../cueText';

const LARGE_FLAG_MIN_FONT_SCALE = 1.6;

interface CueBrowserProps {
  scriptFile: ScriptFile | null;
  /** Those that `filter` leaves. */
  cues: ScriptCue[];
  filter: CueFilter;
  onChangeFilter: (filter: CueFilter) => void;
  onOpenCue: (cue: ScriptCue) => void;
  hasBottomInset: boolean;
}

/** The search field, the filters and the cues. */
export function CueBrowser(props: CueBrowserProps): ReactElement {
  const { scriptFile, cues, filter, onChangeFilter, onOpenCue, hasBottomInset } = props;
  const { t } = useTranslation();
  const isLargeText = useWindowDimensions().fontScale >= LARGE_FLAG_MIN_FONT_SCALE;

  function renderCue(cue: ScriptCue): ReactElement {
    return (
      <CueRow
        flag={
          isLargeText ? (
            <CueFlag cue={cue} size="large" />
          ) : (
            <CueFlag cue={cue} maxWidth={CUE_ROW_FLAG_WIDTH} />
          )
        }
        isStacked={isLargeText}
        title={cue.text || t('script.details.noText')}
        subtitle={describeTiming(t, cue)}
        warnings={listWarnings(t, cue)}
        onPress={() => onOpenCue(cue)}
      />
    );
  }

  const controls = (
    <>
      <SearchField
        label={t('cueList.search.label')}
        placeholder={t('cueList.search.placeholder')}
        value={filter.searchText}
        onChangeText={(searchText) => onChangeFilter({ ...filter, searchText })}
      />
      <CueTypeFilter selectedTypes={filter.types} onChange={(types) => onChangeFilter({ ...filter, types })}>
        <Chip
          icon="locate"
          label={t('cueList.unplacedFilter')}
          isSelected={filter.isUnplacedOnly}
          onPress={() => onChangeFilter({ ...filter, isUnplacedOnly: !filter.isUnplacedOnly })}
        />
      </CueTypeFilter>
    </>
  );
  const emptyState = (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('cueList.search.noMatchTitle')}
      message={t('cueList.search.noMatchMessage')}
    >
      <Button
        variant="secondary"
        label={t('cueList.search.reset')}
        onPress={() => onChangeFilter(EMPTY_CUE_FILTER)}
      />
    </EmptyState>
  );

  return (
    <CardList
      controls={controls}
      emptyState={emptyState}
      sections={buildCueSections(t, cues, scriptFile)}
      getItemKey={(cue) => cue.id}
      renderItem={renderCue}
      hasBottomInset={hasBottomInset}
    />
  );
}
