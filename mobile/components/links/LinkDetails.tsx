import type { LinkDetail } from '@csf/contract/links/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AccountGroups } from '@/components/accounts/AccountGroups';
import { AccountMarks } from '@/components/accounts/AccountMarks';
import { AsOf } from '@/components/base/AsOf';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { Fact, Row } from '@/components/base/Row';
import { baseText } from '@/components/base/words';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { consentText } from './consent-words';
import { linkText } from './link-words';
import { LinkHeading } from './LinkHeading';
import { LinkTrouble } from './LinkTrouble';
import { PendingCards } from './PendingCards';
import { TERM_SWITCHES } from './TermsCard';
import { unreadNames } from './unread';

export function LinkDetails({ link }: { link: LinkDetail }): ReactElement {
  const text = useText(linkText);
  const base = useText(baseText);
  const termNames = useText(consentText);
  const format = useFormat();
  const navigation = useNavigation();
  // A link that has failed as a whole says so itself.
  const unread = link.status === 'active' && !link.syncing ? unreadNames(link, 'anything') : [];
  const changeConsent = {
    label: text.changeConsent,
    needsNetwork: true,
    onPress: () => navigation.navigate('LinkConsent', { institutions: link.institutionId }),
  };
  return (
    <>
      <Card>
        <LinkHeading link={link} />
        <AsOf brief="all" freshness={{ sources: ['link'], asOf: link.lastSyncAt, gaps: [] }} />
        <LinkTrouble link={link} />
        {unread.length > 0 && (
          <Banner tone="warning" title={text.unread(unread)} message={text.failureHelp(null)} />
        )}
        <PendingCards link={link} />
      </Card>
      {link.accounts.length > 0 && (
        <Card title={text.accounts}>
          <AccountGroups accounts={link.accounts} />
        </Card>
      )}
      {link.cards.length > 0 && (
        <Card title={text.cards}>
          {link.cards.map((card) => (
            <Row
              key={card.id}
              icon="card"
              tone="secondary"
              title={card.name}
              subtitle={`${base.cardKinds[card.kind]} · ${card.maskedNumber}`}
              onPress={() => navigation.navigate('Spending')}
            >
              <AccountMarks item={card} />
            </Row>
          ))}
        </Card>
      )}
      <Card title={text.consent} action={changeConsent}>
        <Fact label={text.endsOn} value={format.day(link.consent.endsOn)} />
        {TERM_SWITCHES.map((name) => (
          <Fact
            key={name}
            label={termNames[name]}
            value={link.consent[name] ? text.on : text.off}
          />
        ))}
      </Card>
    </>
  );
}
