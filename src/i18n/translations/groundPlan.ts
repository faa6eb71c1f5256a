export const groundPlan = {
  position: {
    center: 'Centre',
    stageLeft: '{{value}} stage left',
    stageRight: '{{value}} stage right',
    upstage: '{{length}} upstage',
    downstageEdge: 'downstage edge',
  },
} as const;
