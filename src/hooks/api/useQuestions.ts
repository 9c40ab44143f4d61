import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiClient } from '../../api/client';
import {
  getQuestionBank,
  type Exam,
  type QuestionBank,
} from '../../api/endpoints/questions';

export function useQuestionBank(exam: Exam): UseQueryResult<QuestionBank> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['content', 'questions', exam],
    queryFn: () => getQuestionBank(apiClient, exam),
    // A corrected answer must replace the cached one as soon as the exam opens.
    staleTime: 0,
  });
}
