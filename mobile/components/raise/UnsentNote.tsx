import { nameItems } from '@csf/contract/raise/items';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import type { Unsent } from '@/hooks/raise/useRaiseSending';
import { useLanguage, useText } from '@/hooks/useText';
import { chooseText } from './choose-words';

interface UnsentNoteProps {
  unsent: Unsent;
  isAnotherOpen: boolean;
}

export function UnsentNote({ unsent, isAnotherOpen }: UnsentNoteProps): ReactElement | null {
  const text = useText(chooseText);
  const items = nameItems(unsent.items, useLanguage());
  const { code, message } = unsent.failure;
  if (code === 'raise_already_open') {
    const advice = isAnotherOpen ? text.waitForOther : text.otherEnded;
    return <Banner tone="warning" title={text.unsent(items)} message={advice} />;
  }
  // After any other fault, an open request is most likely this very one.
  return isAnotherOpen ? null : <Banner tone="danger" message={message} />;
}
