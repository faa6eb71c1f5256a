/**
 * A delete marks one row and cascades to nothing, so that undo can restore it. These views hide
 * deleted rows, rows whose required parent is deleted, and cleared score cells and anchor positions.
 */
export const VISIBLE_VIEWS_SQL = `
CREATE VIEW visible_productions AS SELECT * FROM productions WHERE NOT is_deleted;
CREATE VIEW visible_ground_plans AS SELECT * FROM ground_plans WHERE NOT is_deleted;
CREATE VIEW visible_plan_shapes AS SELECT * FROM plan_shapes WHERE NOT is_deleted;
CREATE VIEW visible_performers AS SELECT * FROM performers WHERE NOT is_deleted;
CREATE VIEW visible_set_items AS SELECT * FROM set_items WHERE NOT is_deleted;
CREATE VIEW visible_charts AS SELECT * FROM charts WHERE NOT is_deleted;
CREATE VIEW visible_script_files AS SELECT * FROM script_files WHERE NOT is_deleted;
CREATE VIEW visible_script_anchors AS SELECT * FROM script_anchors WHERE NOT is_deleted;
CREATE VIEW visible_cues AS SELECT * FROM cues WHERE NOT is_deleted;
CREATE VIEW visible_notes AS SELECT * FROM notes WHERE NOT is_deleted;
CREATE VIEW visible_score_sections AS SELECT * FROM score_sections WHERE NOT is_deleted;

CREATE VIEW visible_placements AS SELECT * FROM placements child WHERE NOT is_deleted
  AND EXISTS (SELECT 1 FROM visible_charts parent WHERE parent.production_id = child.production_id AND parent.id = child.chart_id)
  AND (EXISTS (SELECT 1 FROM visible_performers parent WHERE parent.production_id = child.production_id AND parent.id = child.subject_id)
    OR EXISTS (SELECT 1 FROM visible_set_items parent WHERE parent.production_id = child.production_id AND parent.id = child.subject_id));

CREATE VIEW visible_strokes AS SELECT * FROM strokes child WHERE NOT is_deleted
  AND EXISTS (SELECT 1 FROM visible_charts parent WHERE parent.production_id = child.production_id AND parent.id = child.chart_id);

CREATE VIEW visible_chart_links AS SELECT * FROM chart_links child WHERE NOT is_deleted
  AND EXISTS (SELECT 1 FROM visible_charts parent WHERE parent.production_id = child.production_id AND parent.id = child.chart_id);

CREATE VIEW visible_anchor_positions AS SELECT * FROM anchor_positions child WHERE NOT is_deleted
  AND page IS NOT NULL
  AND EXISTS (SELECT 1 FROM visible_script_files parent WHERE parent.production_id = child.production_id AND parent.id = child.script_file_id);

CREATE VIEW visible_score_bars AS SELECT * FROM score_bars child WHERE NOT is_deleted
  AND EXISTS (SELECT 1 FROM visible_score_sections parent WHERE parent.production_id = child.production_id AND parent.id = child.section_id);

CREATE VIEW visible_score_cells AS SELECT * FROM score_cells child WHERE NOT is_deleted
  AND text <> ''
  AND EXISTS (SELECT 1 FROM visible_score_bars parent WHERE parent.production_id = child.production_id AND parent.id = child.bar_id)
  AND (performer_id IS NULL
    OR EXISTS (SELECT 1 FROM visible_performers parent WHERE parent.production_id = child.production_id AND parent.id = child.performer_id));
`;
