import type { BureauName } from './schemas';

export const MAX_SCORE = 1000;
export const REFRESH_INTERVAL_MS = 10_000;

/** The lowest score of grades 1 to 10. Grades were abolished in 2021 and are only a reference. */
const GRADE_FLOORS: Record<BureauName, readonly number[]> = {
  KCB: [942, 891, 832, 768, 698, 630, 530, 454, 335, 0],
  NICE: [900, 870, 840, 805, 750, 665, 600, 515, 445, 0],
};

export function gradeOf(score: number, bureau: BureauName): number {
  return GRADE_FLOORS[bureau].findIndex((floor) => score >= floor) + 1;
}

/** Null at grade 1. */
export function nextGrade(
  score: number,
  bureau: BureauName,
): { grade: number; points: number } | null {
  const grade = gradeOf(score, bureau) - 1;
  const floor = GRADE_FLOORS[bureau][grade - 1];
  return floor === undefined ? null : { grade, points: floor - score };
}
