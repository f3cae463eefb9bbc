import type { ItemDisclosure } from '@csf/contract/raise/schemas';
import type { ReactElement } from 'react';
import { RoundIcon } from '@/components/base/Icon';
import { Inline, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useLanguage, useText } from '@/hooks/useText';
import { disclosureText } from './choose-words';
import { ITEM_ICONS } from './item-look';
import { nameBureaus } from './words';

/** Exactly what goes from whom to whom. */
export function Disclosure({
  disclosures,
  bureaus,
}: {
  disclosures: ItemDisclosure[];
  bureaus: string[];
}): ReactElement {
  const text = useText(disclosureText);
  const language = useLanguage();
  const bureau = nameBureaus(bureaus, language);
  return (
    <Stack>
      {disclosures.map(({ item, [language]: words }) => (
        <Inline key={item} gap="md">
          <RoundIcon name={ITEM_ICONS[item]} size={32} />
          <Stack gap="none" grow>
            <Text variant="small" weight="600">
              {text.route(words.from, bureau)}
            </Text>
            <Text variant="caption" color="muted">
              {words.what}
            </Text>
          </Stack>
        </Inline>
      ))}
      <Text variant="caption" color="muted">
        {text.use(bureau)}
      </Text>
    </Stack>
  );
}
