import type { Home } from '@csf/contract/home/schemas';
import type { Notice, NoticeKind } from '@csf/contract/notices/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import type { IconName } from '@/components/base/Icon';
import { Inline, Stack } from '@/components/base/Layout';
import { Row } from '@/components/base/Row';
import { useFindingDetails } from '@/hooks/credit/useFindingDetails';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import type { RaiseParams } from '@/navigation/features/raise';
import { useDismissNoticeMutation } from '@/services/api/home';
import { homeText } from './words';

interface Kind {
  icon: IconName;
  screen:
    | 'Raise'
    | 'RaiseRequest'
    | 'Link'
    | 'LinkConsent'
    | 'Inquiry'
    | 'Report'
    | 'Credit'
    | 'Assets'
    | 'Loans'
    | 'Devices'
    | 'Settings'
    | 'NotMe';
  /** News is done with once it is opened. A reminder stays until it is acted on or dismissed. */
  isNews?: boolean;
}

const KINDS: Record<NoticeKind, Kind> = {
  raise_finished: { icon: 'trending-up', screen: 'RaiseRequest', isNews: true },
  bonus_lapsing: { icon: 'hourglass', screen: 'Raise' },
  bonus_lapsed: { icon: 'hourglass', screen: 'Raise' },
  renewal_ended: { icon: 'repeat', screen: 'Raise' },
  raise_not_sent: { icon: 'paper-plane', screen: 'Raise' },
  renewal_not_started: { icon: 'repeat', screen: 'Raise' },
  link_failed: { icon: 'unlink', screen: 'LinkConsent' },
  link_nothing_held: { icon: 'unlink', screen: 'Assets', isNews: true },
  link_expiring: { icon: 'link', screen: 'Link' },
  link_expired: { icon: 'unlink', screen: 'Link' },
  links_ended: { icon: 'unlink', screen: 'Assets', isNews: true },
  inquiry_answered: { icon: 'chatbubbles', screen: 'Inquiry', isNews: true },
  report_published: { icon: 'document-text', screen: 'Report', isNews: true },
  score_moved: { icon: 'pulse', screen: 'Credit', isNews: true },
  new_loan: { icon: 'warning', screen: 'NotMe' },
  new_card: { icon: 'warning', screen: 'NotMe' },
  new_device: { icon: 'phone-portrait', screen: 'Devices', isNews: true },
  password_reset: { icon: 'key', screen: 'Devices', isNews: true },
  number_changed: { icon: 'call', screen: 'Settings', isNews: true },
  email_changed: { icon: 'mail', screen: 'Settings', isNews: true },
  record_damaged: { icon: 'warning', screen: 'Assets' },
  new_arrear: { icon: 'alert-circle', screen: 'Loans', isNews: true },
};

function raiseParamsOf({ kind, targetId, items }: Notice): RaiseParams['Raise'] {
  if (items) return { items: items.join(',') };
  return kind === 'bonus_lapsing' || kind === 'bonus_lapsed' ? { renew: targetId } : undefined;
}

export function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  const { id, kind, targetId, date, createdAt, institutionId = '', institutionName } = notice;
  const language = useLanguage();
  const text = useText(homeText);
  const format = useFormat();
  const navigation = useNavigation();
  const toastFailure = useFailureToast();
  const [dismiss, { isLoading }] = useDismissNoticeMutation();
  const { icon, screen, isNews } = KINDS[kind];
  const name = (language === 'en' && notice.institutionNameEn) || institutionName;
  const details = useFindingDetails()(notice);
  const title = name && !details ? `${name}: ${text.notice[kind]}` : text.notice[kind];
  const when = date
    ? text.endsOn(format.day(date), notice.isEstimate ?? false)
    : format.dateTime(createdAt);

  function open(): void {
    if (screen === 'Raise') navigation.navigate(screen, raiseParamsOf(notice));
    else if (screen === 'LinkConsent') navigation.navigate(screen, { institutions: institutionId });
    else if (screen === 'Credit' || screen === 'Assets') navigation.navigate('Tabs', { screen });
    else if (
      screen === 'Loans' ||
      screen === 'Devices' ||
      screen === 'Settings' ||
      screen === 'NotMe'
    )
      navigation.navigate(screen);
    else navigation.navigate(screen, { id: targetId });
    if (isNews) void dismiss({ params: { id } });
  }

  return (
    <Inline gap="none">
      <Stack grow>
        <Row
          icon={icon}
          tone={isNews ? 'primary' : 'warning'}
          title={title}
          subtitle={details ?? (notice.bureaus ? `${notice.bureaus.join(', ')} · ${when}` : when)}
          trailing={false}
          onPress={open}
        />
      </Stack>
      <IconButton
        icon="close"
        tone="neutral"
        label={text.dismiss(title)}
        loading={isLoading}
        needsNetwork
        onPress={() => dismiss({ params: { id } }).unwrap().catch(toastFailure)}
      />
    </Inline>
  );
}

/** More than this would push the member's totals off the screen. */
const ON_HOME = 5;

export function NoticesCard({
  notices,
  noticeCount,
}: Pick<Home, 'notices' | 'noticeCount'>): ReactElement {
  const text = useText(homeText);
  const { navigate } = useNavigation();
  return (
    <Card title={text.notices} gap="sm">
      {notices.slice(0, ON_HOME).map((notice) => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
      {noticeCount > ON_HOME && (
        <Button
          variant="text"
          label={text.allNotices(noticeCount)}
          onPress={() => navigate('Notices')}
        />
      )}
    </Card>
  );
}
