import type { Link } from '@csf/contract/links/schemas';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Monogram } from '@/components/base/Monogram';
import { Row, type RowProps } from '@/components/base/Row';
import { WithAside } from '@/components/base/WithAside';
import { useLanguage, useText } from '@/hooks/useText';
import { serverNow } from '@/services/clock';
import { institutionNameIn } from '@/utils/institution';
import { formatRelative } from '@/utils/relative-time';
import { linkText } from './link-words';

const STATUS_TONES = { active: 'success', failed: 'warning', expired: 'danger' } as const;

/** An institution and its last sync. Without `onPress` it also names the link's status. */
export function LinkHeading({
  link,
  onPress,
  isOpen,
}: { link: Link } & Pick<RowProps, 'onPress' | 'isOpen'>): ReactElement {
  const text = useText(linkText);
  const language = useLanguage();
  const isJustNow = serverNow() - Date.parse(link.lastSyncAt) < MINUTE_MS;
  const when = isJustNow ? text.justNow : formatRelative(link.lastSyncAt, language);
  const status = <Badge label={text.statuses[link.status]} tone={STATUS_TONES[link.status]} />;
  return (
    <WithAside aside={!onPress && status}>
      <Row
        leading={<Monogram institution={link.institution} />}
        title={institutionNameIn(language, link.institution)}
        subtitle={link.syncing ? text.syncing : text.updated(when)}
        onPress={onPress}
        isOpen={isOpen}
      />
    </WithAside>
  );
}
