import { APPROVAL_WAIT_SECONDS } from '@csf/contract/approvals/limits';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Inline, Stack } from '@/components/base/Layout';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Text } from '@/components/base/Text';
import { showToast } from '@/components/base/Toast';
import type { AppApproval } from '@/hooks/approvals/useAppApproval';
import { useDemoPhone } from '@/hooks/useDemoPhone';
import { useText } from '@/hooks/useText';
import { formatCountdown } from '@/utils/dates';
import { Standing } from './Standing';
import { approvalText } from './words';

const LAST_SECONDS = 60;

export function Waiting({ approval }: { approval: AppApproval }): ReactElement {
  const text = useText(approvalText);
  const isDemo = useDemoPhone() !== undefined;
  const { secondsLeft, isOutOfTouch } = approval;
  const tone = secondsLeft <= LAST_SECONDS ? 'warning' : 'primary';
  return (
    <Stack gap="lg">
      <Standing icon="phone-portrait" title={text.waitingTitle} message={text.waiting} />
      <Stack gap="xs">
        <Inline justify="space-between">
          <Text variant="small" color="muted">
            {text.timeLeft}
          </Text>
          <Text
            variant="heading"
            color={tone}
            role="timer"
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {formatCountdown(secondsLeft)}
          </Text>
        </Inline>
        <ProgressBar
          value={secondsLeft / APPROVAL_WAIT_SECONDS}
          label={text.timeLeft}
          tone={tone}
        />
      </Stack>
      {isOutOfTouch && <Banner tone="warning" message={text.outOfTouch} />}
      {isDemo && <Banner tone="secondary" message={text.demoHint} />}
    </Stack>
  );
}

/** Nothing where the authority gives no link: its app then notifies the member itself. */
export function OpenAppButton({ approval }: { approval: AppApproval }): ReactElement | null {
  const text = useText(approvalText);
  const openDemoPhone = useDemoPhone();
  if (openDemoPhone) {
    return <Button icon="open-outline" label={text.openDemoPhone} onPress={openDemoPhone} />;
  }
  const [first, second] = approval.asked?.addresses ?? [];
  if (!first) return null;
  const open = (): Promise<unknown> =>
    Linking.openURL(first)
      .catch(() => Linking.openURL(second ?? first))
      .catch(() => showToast(text.appDidNotOpen, 'neutral'));
  return <Button icon="open-outline" label={text.openApp} onPress={open} />;
}
