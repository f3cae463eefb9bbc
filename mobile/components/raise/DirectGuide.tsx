import { ITEM_NAMES, RAISE_ITEMS } from '@csf/contract/raise/items';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { Steps } from '@/components/base/Steps';
import { Text } from '@/components/base/Text';
import { BureauSitesCard } from '@/components/credit/BureauSitesCard';
import { useLanguage, useText } from '@/hooks/useText';
import { introText, itemText } from './choose-words';
import { directText } from './direct-words';
import { ITEM_ICONS } from './item-look';

/** How to submit payment records to each bureau by oneself. */
export function DirectGuide(): ReactElement {
  const text = useText(directText);
  const { heading } = useText(introText);
  const { qualifies } = useText(itemText);
  const language = useLanguage();
  return (
    <>
      <Card title={heading}>
        <Text variant="small" color="muted">
          {text.terms}
        </Text>
        <Steps steps={text.steps} />
      </Card>
      <BureauSitesCard title={text.sites} notes={text.menus} />
      <Card title={text.items} gap="sm">
        {RAISE_ITEMS.map((item) => (
          <Row
            key={item}
            icon={ITEM_ICONS[item]}
            title={ITEM_NAMES[item][language]}
            subtitle={qualifies[item]}
          />
        ))}
      </Card>
    </>
  );
}
