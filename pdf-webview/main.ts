import { serveAppRequests } from './app';
import { compositionHandlers } from './compose/handlers';
import { getContentBounds } from './contentBounds';
import { closeDocument } from './documents';
import { inspect } from './inspect';
import { renderPage } from './renderPage';
import { repairFonts } from './repairFonts';
import { getWords } from './text/getWords';

serveAppRequests({
  repairFonts,
  inspect,
  renderPage,
  getContentBounds,
  getWords,
  closeDocument,
  ...compositionHandlers,
});
