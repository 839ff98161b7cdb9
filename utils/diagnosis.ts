// TODO(network): implement.
import type { ConnectionProblem } from '@/types/connection';

export function describeProblem(problem: ConnectionProblem): { title: string; nextStep: string } {
  return { title: problem.kind, nextStep: '' };
}
