export const charts = {
  untitled: 'Chart {{number}}',
  sides: { upstage: 'Upstage', audience: 'Audience', stageLeft: 'Stage left', stageRight: 'Stage right' },
  empty: { title: 'No charts yet' },
  search: {
    label: 'Search charts',
    placeholder: 'Title, scene or number',
    clear: 'Clear search',
    noMatchTitle: 'No matching charts',
    noMatchMessage: 'Try part of a title or scene, or a chart’s number.',
  },
  picker: { title: 'Choose a chart', emptyMessage: 'Add a chart in Charts, then come back to link it.' },
  view: { fit: 'Fit the stage' },
} as const;
