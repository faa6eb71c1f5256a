import type { CueType } from '../../src/domain/entities';

export const DEMO_CUES: [page: number, phrase: string, type: CueType, number: string, text: string][] = [
  [2, 'SCENE ONE', 'light', 'LQ 1', 'House out'],
  [2, 'Rain', 'sound', 'SQ 1', 'Rain on tin, under the scene'],
  [2, 'flickers', 'light', 'LQ 2', 'Street lamp, cold wash'],
  [2, 'thermos', 'other', 'Spot 1', 'Pick up Odile, soft'],
  [3, 'strikes', 'sound', 'SQ 2', 'Distant clock'],
  [3, 'rattles', 'light', 'LQ 3', 'Booth practical'],
  [4, 'queue', 'light', 'LQ 4', 'Open out downstage'],
  [4, 'twice', 'sound', 'SQ 3', 'Tram bell, rain out'],
  [4, 'begins', 'light', 'LQ 6', 'Song state, amber'],
  [5, 'sway', 'light', 'LQ 7', 'Passing windows chase'],
  [5, 'snap', 'light', 'LQ 8', 'Button, restore'],
  [7, 'Thunder.', 'sound', 'SQ 4', 'Thunder, close'],
  [7, 'goes out', 'light', 'LQ 9', 'Power cut, moon only'],
  [7, 'hums', 'sound', 'SQ 5', 'Wire winds down'],
  [9, 'confetti', 'other', 'Fly 1', 'Ticket drop'],
  [9, 'drum', 'light', 'LQ 10', 'Low side light, 8 count'],
  [9, 'groan', 'sound', 'SQ 6', 'Iron wheels'],
  [10, 'light up', 'light', 'LQ 11', 'Windows, one by one'],
  [11, 'stopped', 'other', 'Fly 2', 'Star cloth in'],
  [11, 'stars', 'light', 'LQ 12', 'Starlight, 5 count'],
  [11, 'bells', 'sound', 'SQ 7', 'Chapel bells'],
  [12, 'Blackout.', 'light', 'LQ 13', 'Snap blackout'],
];

export const DEMO_NOTES: [page: number, phrase: string, text: string][] = [
  [2, 'stop counting', 'OD X DSR, leaves her cap dripping on the bench'],
  [3, 'Did you take it?', 'FE looks US, does not drink'],
  [6, 'Hold the tram!', 'PI X C at a run; P4 to P6 duck under the box'],
  [8, 'sleeves', 'OD X USL to the booth, then DC'],
  [12, 'Terminus', 'OD holds C for a slow count of four'],
];
