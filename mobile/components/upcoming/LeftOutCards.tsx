import type { ItemLabel, Upcoming } from '@csf/contract/upcoming/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { WithAside } from '@/components/base/WithAside';
import { useNames } from '@/hooks/upcoming/useNames';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import { useCorrectItemMutation } from '@/services/api/upcoming';
import { upcomingText } from './words';

interface LeftOutProps {
  upcoming: Upcoming;
  onChoose: (item: ItemLabel) => void;
}

/** What the list and the projection do not count: undated loans and cards, and what was dismissed. */
export function LeftOutCards({
  upcoming: { undated, dismissed },
  onChoose,
}: LeftOutProps): ReactElement {
  const text = useText(upcomingText);
  const names = useNames();
  const { navigate } = useNavigation();
  const [correct] = useCorrectItemMutation();
  const toastFailure = useFailureToast();
  const restore = (id: string): unknown =>
    correct({ params: { id }, body: { isDismissed: false } })
      .unwrap()
      .catch(toastFailure);
  return (
    <>
      {undated.length > 0 && (
        <Card title={text.undated} gap="xs">
          {undated.map((item) => (
            <Row
              key={item.id}
              title={names.ofItem(item)}
              subtitle={item.kind === 'loan' ? text.undatedLoan : text.undatedCard}
              onPress={() => (item.kind === 'loan' ? navigate('Loans') : onChoose(item))}
            />
          ))}
        </Card>
      )}
      {dismissed.length > 0 && (
        <Card title={text.dismissed} gap="none">
          {dismissed.map(({ id, name }) => (
            <WithAside
              key={id}
              aside={
                <Button
                  variant="text"
                  compact
                  needsNetwork
                  label={text.restore}
                  aria-label={`${text.restore}, ${name}`}
                  onPress={() => restore(id)}
                />
              }
            >
              <Row title={name || text.kinds.recurring} />
            </WithAside>
          ))}
        </Card>
      )}
    </>
  );
}
