import type { ApiAccount } from '../../../dev/api/apiAccount';
import { seedClientBook } from '../../../dev/demo/clients';
import { seedDemoData as seedAttempts } from '../../../dev/demo/exams';
import { getContentPage } from '../../../src/api/endpoints/content';
import { getOccasions } from '../../../src/api/endpoints/templates';
import type {
  FeatureParamList,
  TabParamList,
} from '../../../src/navigation/types';
import { fetchTemplate } from './editor';

/** These need a file or a job in progress. The posters, video and learn captures reach them. */
type TransientRouteName = 'Share' | 'VideoExport' | 'MockTest';

/** The params of every other route. A new route does not compile until it is listed. */
export type RouteSamples = Omit<
  TabParamList & FeatureParamList,
  TransientRouteName
>;

export type RouteName = keyof RouteSamples;

function getFirstItem<Item>(items: Item[], description: string): Item {
  const [item] = items;
  if (item === undefined) {
    throw new Error(`The server has no ${description}`);
  }
  return item;
}

/** Fills `account` with the demo records and returns params that refer to them. */
export async function seedRouteSamples(
  account: ApiAccount,
): Promise<RouteSamples> {
  const { apiClient } = account;
  const { asha: clientId } = await seedClientBook(account);
  await seedAttempts(account);
  const goal = getFirstItem(await account.listRecords('goal'), 'goal');
  const analysis = getFirstItem(
    await account.listRecords('needsAnalysis'),
    'needs analysis',
  );
  const attempt = getFirstItem(await account.listRecords('attempt'), 'attempt');
  const wallpapers = await getContentPage(apiClient, {
    kind: 'wallpaper',
    since: null,
  });
  const wallpaper = getFirstItem(
    wallpapers.items.filter(item => item.kind === 'wallpaper'),
    'wallpaper',
  );
  const forms = await getContentPage(apiClient, { kind: 'form', since: null });
  const formFile = getFirstItem(
    forms.items.flatMap(({ id, title, fileUrl }) =>
      fileUrl ? [{ id, title, fileUrl }] : [],
    ),
    'form with a file',
  );

  return {
    Home: undefined,
    Posters: undefined,
    Calculators: undefined,
    Clients: undefined,
    Profile: undefined,
    SignIn: undefined,
    BrandKit: undefined,
    Editor: { template: await fetchTemplate(account, 'diwali-en') },
    Creations: undefined,
    Favourites: undefined,
    OccasionCalendar: undefined,
    OccasionPosters: {
      occasion: getFirstItem(await getOccasions(apiClient), 'occasion'),
    },
    TemplatePicker: undefined,
    DirectMessage: undefined,
    VisitingCard: undefined,
    Wallpapers: undefined,
    WallpaperDetail: { wallpaper },
    Calculator: { calculatorId: 'sip' },
    ClientDetail: { clientId },
    ClientForm: { clientId },
    PolicyForm: { clientId },
    NeedsAnalysisForm: { clientId },
    NeedsAnalysis: { analysisId: analysis.id },
    ClientReport: { clientId },
    ClientImport: undefined,
    ClientExport: undefined,
    Goals: undefined,
    GoalDetail: { goalId: goal.id },
    GoalForm: undefined,
    Tasks: undefined,
    TaskForm: undefined,
    Today: undefined,
    SendToMany: undefined,
    Reminders: undefined,
    Learn: undefined,
    Exam: { exam: 'life' },
    Practice: { exam: 'life', scope: { kind: 'quick' } },
    AttemptResult: { attemptId: attempt.id },
    AttemptReview: { attemptId: attempt.id },
    AttemptHistory: undefined,
    Reference: undefined,
    ReferenceList: { kind: 'plan' },
    ReferenceBookmarks: undefined,
    ReferenceDetail: { kind: 'plan', itemId: 'lic-715' },
    ReferencePdf: formFile,
    Banking: undefined,
    BankDetail: { bankId: 'sbi' },
    Website: undefined,
    WebsiteForm: undefined,
    SyncStatus: undefined,
    Settings: undefined,
    Feedback: undefined,
    LegalNotice: { notice: 'privacy' },
    Licenses: undefined,
    DeleteAccount: undefined,
  };
}
