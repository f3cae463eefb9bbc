import type { ReactElement } from 'react';
import { EmptyState } from '@/components/base/States';
import type { Outcome } from '@/hooks/links/useLinking';
import { useText } from '@/hooks/useText';
import { outcomeText } from './outcome-words';

export function OutcomeHeading({ outcomes }: { outcomes: Outcome[] }): ReactElement {
  const text = useText(outcomeText);
  const count = (status: Outcome['status']): number =>
    outcomes.filter((outcome) => outcome.status === status).length;

  if (count('linking') > 0) {
    return <EmptyState icon="sync" title={text.working} message={text.workingHelp} />;
  }
  if (count('needs_sign_in') > 0) {
    return <EmptyState icon="log-in" title={text.signInEach} message={text.signInHelp} />;
  }
  if (count('linked') === 0) {
    return (
      <EmptyState
        icon="alert"
        tone="warning"
        title={text.noneLinked}
        message={text.noneLinkedHelp}
      />
    );
  }
  const title = text.linkedCount(count('linked'));
  const message = count('failed') > 0 ? text.someFailed(count('failed')) : text.linkedHelp;
  return <EmptyState icon="checkmark" tone="success" title={title} message={message} />;
}
