import type { Card as LinkedCard } from '@csf/contract/cards/schemas';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Divider, Stack } from '@/components/base/Layout';
import { Row } from '@/components/base/Row';
import { useFormat } from '@/hooks/useFormat';
import { useInstitutionName } from '@/hooks/useInstitutionName';
import { useText } from '@/hooks/useText';
import { TargetBar } from './TargetBar';
import { TargetSheet } from './TargetSheet';
import { cardsText } from './words';

function CardEntry({ card, onEdit }: { card: LinkedCard; onEdit: () => void }): ReactElement {
  const nameOf = useInstitutionName();
  const text = useText(cardsText);
  const format = useFormat();
  const { navigate } = useNavigation();
  const { name, kind, spent, monthlyTarget, progress, linkStatus, closed, institutionId } = card;
  const editLabel = monthlyTarget === null ? text.setTarget : text.editTarget;
  return (
    <Stack gap="sm">
      <Row
        icon="card"
        tone={kind === 'credit' ? 'secondary' : 'primary'}
        title={name}
        subtitle={`${nameOf(card.institutionName)} · ${text.kinds[kind]}`}
        value={format.won(spent)}
      />
      {closed && <Badge label={text.closed} />}
      {linkStatus === 'failed' && <Badge tone="warning" icon="warning" label={text.failed} />}
      {linkStatus === 'expired' && institutionId && (
        <Banner
          tone="warning"
          message={text.expired}
          action={{
            label: text.reconnect,
            onPress: () => navigate('LinkConsent', { institutions: institutionId }),
          }}
        />
      )}
      {monthlyTarget !== null && progress !== null && (
        <TargetBar cardName={name} spent={spent} target={monthlyTarget} progress={progress} />
      )}
      {!closed && (
        <Button
          variant={monthlyTarget === null ? 'secondary' : 'text'}
          compact
          needsNetwork
          label={editLabel}
          aria-label={`${editLabel}, ${name}`}
          onPress={onEdit}
        />
      )}
    </Stack>
  );
}

export function CardList({ cards }: { cards: LinkedCard[] }): ReactElement {
  const text = useText(cardsText);
  const [editing, setEditing] = useState<LinkedCard>();
  return (
    <Card title={text.myCards}>
      {cards.map((card, index) => (
        <Fragment key={card.id}>
          {index > 0 && <Divider />}
          <CardEntry card={card} onEdit={() => setEditing(card)} />
        </Fragment>
      ))}
      {editing && <TargetSheet card={editing} onClose={() => setEditing(undefined)} />}
    </Card>
  );
}
