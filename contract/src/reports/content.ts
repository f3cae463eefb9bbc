import type { ReportContent } from './schemas';

function wordsOf({ factors, tips, agentNote }: ReportContent): string {
  const parts = factors.map(({ name, effect, text }) => [name, effect, text]);
  return JSON.stringify([parts, tips, agentNote ?? '']);
}

export function isSameContent(first: ReportContent, second: ReportContent): boolean {
  return wordsOf(first) === wordsOf(second);
}
