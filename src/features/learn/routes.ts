import type { Exam } from '../../api/endpoints/questions';
import {
  defineModal,
  defineScreen,
  type RouteTable,
} from '../../navigation/routeTable';
import type { PracticeScope } from './questionSelection';

export type LearnParamList = {
  Learn: undefined;
  Exam: { exam: Exam };
  Practice: { exam: Exam; scope: PracticeScope };
  MockTest: { attemptId: string };
  AttemptResult: { attemptId: string };
  AttemptReview: { attemptId: string };
  AttemptHistory: { exam?: Exam } | undefined;
};

export const learnRoutes: RouteTable<LearnParamList> = {
  Learn: defineScreen(() => import('./screens/LearnScreen')),
  Exam: defineScreen(() => import('./screens/ExamScreen')),
  Practice: defineScreen(() => import('./screens/PracticeScreen')),
  MockTest: defineModal(() => import('./screens/MockTestScreen')),
  AttemptResult: defineScreen(() => import('./screens/AttemptResultScreen')),
  AttemptReview: defineScreen(() => import('./screens/AttemptReviewScreen')),
  AttemptHistory: defineScreen(() => import('./screens/AttemptHistoryScreen')),
};
