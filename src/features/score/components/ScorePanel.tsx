import type { ReactElement } from 'react';
import type { ScoreLink } from '../../../database/repositories/scoreLinks';
import { useBackHandler } from '../../../shared/hooks/useBackHandler';
import { useEditorState, useOpenScore } from '../state/scoreContext';
import type { ScoreLayout } from '../utils/scoreLayout';
import { CountAlongPanel } from './CountAlongPanel';
import { SelectionPanel } from './editor/SelectionPanel';
import { IdleBar } from './IdleBar';

interface ScorePanelProps {
  links: ScoreLink[];
  layout: ScoreLayout;
  onOpenFilter: () => void;
}

/** The controls next to the grid. They follow the selection here, so that the grid does not re-render with it. */
export function ScorePanel({ links, layout, onOpenFilter }: ScorePanelProps): ReactElement {
  const { editor } = useOpenScore();
  const selection = useEditorState((state) => state.selection);
  const isCounting = useEditorState((state) => state.playingCount !== null);
  useBackHandler(isCounting, () => editor.stopCounting());
  useBackHandler(selection !== null, () => editor.setSelection(null));

  if (isCounting) return <CountAlongPanel links={links} layout={layout} />;
  if (selection) return <SelectionPanel selection={selection} links={links} layout={layout} />;
  return (
    <IdleBar isWide={layout.isWide} onCountAlong={() => editor.startCounting()} onOpenFilter={onOpenFilter} />
  );
}
