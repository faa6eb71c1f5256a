import { account } from './translations/account';
import { auth } from './translations/auth';
import { callingScript } from './translations/callingScript';
import { cast } from './translations/cast';
import { charts } from './translations/charts';
import { collaborators } from './translations/collaborators';
import { common } from './translations/common';
import { cueList } from './translations/cueList';
import { groundPlan } from './translations/groundPlan';
import { images } from './translations/images';
import { pdfExport } from './translations/pdfExport';
import { productions } from './translations/productions';
import { requestErrors } from './translations/requestErrors';
import { score } from './translations/score';
import { script } from './translations/script';
import { scriptDrafts } from './translations/scriptDrafts';
import { syncStatus } from './translations/syncStatus';
import { tracks } from './translations/tracks';
import { validation } from './translations/validation';

export const english = {
  account,
  auth,
  callingScript,
  cast,
  charts,
  collaborators,
  common,
  cueList,
  groundPlan,
  images,
  pdfExport,
  productions,
  requestErrors,
  score,
  script,
  scriptDrafts,
  syncStatus,
  tracks,
  validation,
} as const;
