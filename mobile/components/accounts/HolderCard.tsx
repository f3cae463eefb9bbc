import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Layout';
import { Monogram } from '@/components/base/Monogram';
import { Row } from '@/components/base/Row';
import { useLanguage, useText } from '@/hooks/useText';
import { institutionNameIn } from '@/utils/institution';
import { AccountGroups } from './AccountGroups';
import { assetsText } from './assets-words';
import type { Holder } from './holders';

/** An institution that is not linked, or what lies at none. */
export function HolderCard({ holder }: { holder: Holder }): ReactElement {
  const text = useText(assetsText);
  const language = useLanguage();
  const { institution, accounts, loans } = holder;
  const name = institution ? institutionNameIn(language, institution) : text.elsewhere;
  return (
    <Card role="group" aria-label={name}>
      <Row title={name} leading={institution && <Monogram institution={institution} />} />
      <Divider />
      <AccountGroups accounts={accounts} loans={loans} />
    </Card>
  );
}
