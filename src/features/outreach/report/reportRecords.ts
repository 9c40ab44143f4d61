import type {
  CalcRun,
  Client,
  Goal,
  NeedsAnalysis,
  Policy,
} from '../../../database/records';
import { sortNewestFirst } from '../../../utils/collections';

interface ReportSources {
  policies: readonly Policy[];
  goals: readonly Goal[];
  analyses: readonly NeedsAnalysis[];
  calcRuns: readonly CalcRun[];
}

export interface MemberRecords {
  client: Client;
  policies: Policy[];
  goals: Goal[];
  latestAnalysis: NeedsAnalysis | undefined;
  calcRuns: CalcRun[];
}

export function collectMemberRecords(
  client: Client,
  sources: ReportSources,
): MemberRecords {
  const selectOwn = <
    Item extends { clientId: string | null; createdAt: string },
  >(
    items: readonly Item[],
  ): Item[] =>
    sortNewestFirst(items.filter(item => item.clientId === client.id));
  return {
    client,
    policies: selectOwn(sources.policies),
    goals: selectOwn(sources.goals),
    latestAnalysis: selectOwn(sources.analyses)[0],
    calcRuns: selectOwn(sources.calcRuns),
  };
}

export function hasReportContent({
  policies,
  goals,
  latestAnalysis,
  calcRuns,
}: MemberRecords): boolean {
  return (
    policies.length + goals.length + calcRuns.length > 0 ||
    latestAnalysis !== undefined
  );
}
