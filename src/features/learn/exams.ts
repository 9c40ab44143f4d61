import type { Exam } from '../../api/endpoints/questions';
import type { IconName } from '../../components/common';
import type { AccentName } from '../../theme';

interface ExamDefinition {
  icon: IconName;
  accent: AccentName;
  passPercent: number;
}

export const EXAM_DEFINITIONS: Record<Exam, ExamDefinition> = {
  life: { icon: 'umbrella-outline', accent: 'emerald', passPercent: 35 },
  general: { icon: 'car-outline', accent: 'blue', passPercent: 35 },
  health: { icon: 'medkit-outline', accent: 'rose', passPercent: 35 },
  mf: { icon: 'trending-up-outline', accent: 'violet', passPercent: 50 },
  banking: { icon: 'business-outline', accent: 'amber', passPercent: 50 },
};

export const EXAMS = Object.keys(EXAM_DEFINITIONS) as Exam[];

/** The lowest score out of `total` that passes `exam`. */
export function getPassMark(exam: Exam, total: number): number {
  return Math.ceil((EXAM_DEFINITIONS[exam].passPercent * total) / 100);
}
