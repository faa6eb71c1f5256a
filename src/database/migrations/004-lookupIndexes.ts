/** With these, opening a script page or a chart reads only the annotations that it shows. */
export const LOOKUP_INDEXES_SQL = `
CREATE INDEX cues_by_anchor ON cues (production_id, anchor_id);
CREATE INDEX cues_by_standby_anchor ON cues (production_id, standby_anchor_id) WHERE standby_anchor_id IS NOT NULL;
CREATE INDEX cues_by_order ON cues (production_id, order_key);
CREATE INDEX notes_by_anchor ON notes (production_id, anchor_id);
CREATE INDEX chart_links_by_anchor ON chart_links (production_id, anchor_id);
CREATE INDEX anchor_positions_by_anchor ON anchor_positions (production_id, script_file_id, anchor_id, page, needs_review, is_deleted);
`;
