import type { Inquiry, InquiryStatus } from '@csf/contract/inquiries/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Inline } from '@/components/base/Layout';
import { MenuCard } from '@/components/base/MenuCard';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import type { Tone } from '@/theme';
import { inquiryText } from './words';

const TONES: Record<InquiryStatus, Tone> = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
};

export function InquiryStatusLine({ inquiry }: { inquiry: Inquiry }): ReactElement {
  const text = useText(inquiryText);
  const format = useFormat();
  return (
    <Inline wrap>
      <Badge label={text.statuses[inquiry.status]} tone={TONES[inquiry.status]} />
      <Text variant="caption" color="subtle">
        {format.dateTime(inquiry.createdAt)}
      </Text>
    </Inline>
  );
}

export function InquiryCard({
  inquiry,
  onPress,
}: {
  inquiry: Inquiry;
  onPress: () => void;
}): ReactElement {
  const text = useText(inquiryText);
  return (
    <MenuCard title={text.categories[inquiry.category]} onPress={onPress}>
      <Text variant="small" color="muted" numberOfLines={2}>
        {inquiry.body.replace(/\s+/g, ' ')}
      </Text>
      <InquiryStatusLine inquiry={inquiry} />
    </MenuCard>
  );
}
