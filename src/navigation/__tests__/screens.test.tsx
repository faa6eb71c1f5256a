import { screen, waitFor } from '@testing-library/react-native';
import { buildDemoChanges } from '../../../dev/demo/buildDemoChanges';
import { typesetDemoScript } from '../../../dev/demo/demoScript';
import { createFakePdf } from '../../../dev/testing/FakePdfHost';
import { importFileBytes } from '../../../dev/testing/importFileBytes';
import { layOutViews } from '../../../dev/testing/layOutViews';
import { openTestApp, type TestApp } from '../../../dev/testing/renderScreen';
import { commitAction } from '../../database/commitAction';
import { createProduction } from '../../database/repositories/productions';
import { listRows } from '../../database/visibleRows';
import type { RootStackParams } from '../../shared/navigation/routes';

type RouteName = keyof RootStackParams;
type ContentQuery = () => unknown;

const byText =
  (text: string | RegExp): ContentQuery =>
  () =>
    screen.getAllByText(text);
const byLabel =
  (label: string | RegExp): ContentQuery =>
  () =>
    screen.getAllByLabelText(label);
const byTestId =
  (testId: string | RegExp): ContentQuery =>
  () =>
    screen.getAllByTestId(testId);

/** For each route, something that shows only once its data has loaded and its layout is measured. */
const SIGNED_IN_CONTENT: Record<Exclude<RouteName, keyof typeof SIGNED_OUT_CONTENT>, ContentQuery> = {
  AnchorReview: byText('Everything is in place'),
  CallingScript: byTestId(/^script-page-image-/),
  Cast: byText('Odile'),
  ChartEditor: () => screen.getByRole('img', { name: 'Odile' }),
  Charts: byText(/The queue/),
  Collaborators: byText(/Stage Manager/),
  CueList: byText(/House out/),
  Export: byText('A4'),
  GroundPlan: byLabel('Plan of the stage'),
  ProductionHome: byText('Ground plan'),
  ProductionValidation: byText('No duplicate cue numbers'),
  RejectedChanges: byText('Everything is saved'),
  Score: byLabel(/count 1: Mind the step and mind the door/),
  ScoreSections: byText('Mind the Step'),
  Script: byTestId(/^script-page-image-/),
  ScriptDrafts: byText(/12 pages/),
  ShowMode: byTestId(/^script-page-image-/),
  SubjectTrack: byText(/The queue/),
  Tabs: byText('Owner'),
  Tracks: byText('Odile'),
};

const SIGNED_OUT_CONTENT = {
  ResetPassword: () => screen.getByDisplayValue('user@example.com'),
  SignIn: byLabel('Password'),
  SignUp: byLabel('Password'),
};

/** Returns the parameters of every route at once. */
async function seedDemoProduction({ session }: TestApp) {
  const { store } = session;
  const productionId = await createProduction(store, { title: 'The Last Tram', venueNote: '', unit: 'm' });
  const script = await typesetDemoScript();
  const pdf = createFakePdf({ pages: Array.from({ length: script.pageCount }, () => 'Mind the step') });
  const fileKey = await importFileBytes(session, productionId, pdf);
  await commitAction(store, { productionId, changes: buildDemoChanges(productionId, script, fileKey) });

  const charts = await listRows(store, 'chart', productionId);
  const sections = await listRows(store, 'scoreSection', productionId);
  const performers = await listRows(store, 'performer', productionId);
  return {
    productionId,
    chartId: charts.find(({ title }) => title === 'The queue')!.id,
    sectionId: sections.find(({ title }) => title === 'Mind the Step')!.id,
    subjectId: performers.find(({ name }) => name === 'Odile')!.id,
  };
}

/** A phone reports these as an error, while the test renderer and the browser accept them. */
function listStringsOutsideText() {
  return screen.UNSAFE_root.findAll(({ type }) => String(type) === 'View').flatMap(({ children }) =>
    children.filter((child) => typeof child === 'string'),
  );
}

async function expectContent(queryContent: ContentQuery) {
  await waitFor(() => {
    layOutViews();
    expect(queryContent()).toBeTruthy();
  });
  expect(listStringsOutsideText()).toEqual([]);
}

test.each(Object.entries(SIGNED_IN_CONTENT))('%s shows the demo production', async (name, queryContent) => {
  const app = await openTestApp();
  await app.renderScreen(name as RouteName, await seedDemoProduction(app));
  await expectContent(queryContent);
});

test.each(Object.entries(SIGNED_OUT_CONTENT))('%s shows its form', async (name, queryContent) => {
  const app = await openTestApp({
    secureStorage: { get: async () => null, set: jest.fn(), delete: jest.fn() },
  });
  await app.renderScreen(name as RouteName, { email: 'user@example.com' });
  await expectContent(queryContent);
});
