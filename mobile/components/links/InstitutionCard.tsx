import type { Account } from '@csf/contract/accounts/schemas';
import type { Link } from '@csf/contract/links/schemas';
import type { Loan } from '@csf/contract/loans/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Layout';
import { Row } from '@/components/base/Row';
import { linkText } from './link-words';
import { LinkHeading } from './LinkHeading';
import { LinkTrouble } from './LinkTrouble';
import { useLanguage, useText } from '@/hooks/useText';
import { institutionNameIn } from '@/utils/institution';
import { AccountGroups } from '@/components/accounts/AccountGroups';
import { useDetail } from '@/navigation/useDetail';

export function InstitutionCard({
  link,
  accounts,
  loans,
}: {
  link: Link;
  accounts: Account[];
  loans: Loan[];
}): ReactElement {
  const text = useText(linkText);
  const navigation = useNavigation();
  const detail = useDetail('Link', { id: link.id });
  return (
    <Card role="group" aria-label={institutionNameIn(useLanguage(), link.institution)}>
      <LinkHeading link={link} {...detail} />
      <LinkTrouble link={link} />
      <Divider />
      <AccountGroups accounts={accounts} loans={loans} />
      {link.institution.kind === 'card' && (
        <Row
          icon="card"
          tone="secondary"
          title={text.seeSpending}
          onPress={() => navigation.navigate('Spending')}
        />
      )}
    </Card>
  );
}
