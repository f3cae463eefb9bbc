import type { ItemDisclosure } from '@csf/contract/raise/schemas';
import type { ReactElement } from 'react';
import { RoundIcon } from '@/components/base/Icon';
import { Inline, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useLanguage, useText } from '@/hooks/useText';
import { defineText } from '@/utils/text';
import { ITEM_ICONS } from './item-look';

const disclosureText = defineText({
  ko: {
    route: (from: string, bureau: string) => `${from}에서 ${bureau}로`,
    use: (bureau: string) =>
      `신용평가사 ${bureau}가 점수를 매기는 데만 써요. 저희는 전달한 뒤 원본을 바로 지우고, 결과와 이 동의 기록만 남겨요.`,
  },
  en: {
    route: (from, bureau) => `${from} to ${bureau}`,
    use: (bureau) =>
      `${bureau}, the credit bureau, uses these only for your score. We delete each record once it is delivered, and keep only the result and this consent.`,
  },
});

/** Exactly what goes from whom to whom. */
export function Disclosure({
  disclosures,
  bureau,
}: {
  disclosures: ItemDisclosure[];
  bureau: string;
}): ReactElement {
  const text = useText(disclosureText);
  const language = useLanguage();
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
