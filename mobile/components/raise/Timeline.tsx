import { isRequestOpen } from '@csf/contract/raise/outcomes';
import type { RaiseRequest } from '@csf/contract/raise/schemas';
import { seoulTime } from '@csf/contract/time/seoul';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '@/components/base/Icon';
import { Inline, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { timelineText } from './request-words';

interface Stage {
  label: string;
  at: string | null;
  state: 'done' | 'current' | 'ahead';
}

const MARKS = {
  done: { name: 'checkmark-circle', tone: 'primary' },
  current: { name: 'radio-button-on', tone: 'primary' },
  ahead: { name: 'ellipse-outline', tone: 'neutral' },
} as const;

const Rail = styled.View<{ $isDone: boolean }>`
  width: 2px;
  height: 14px;
  margin-left: 10px;
  background-color: ${({ theme, $isDone }) => ($isDone ? theme.tones.primary.fill : theme.colors.line)};
`;

function stagesOf(
  { status, progress, createdAt, finishedAt }: RaiseRequest,
  text: typeof timelineText.ko,
): Stage[] {
  const firstAnswerAt = progress
    .flatMap((item) => item.collectedAt ?? item.finishedAt ?? [])
    .sort()[0];
  const hasEnded = !isRequestOpen(status);
  const underWay = status === 'processing' ? 'current' : 'ahead';
  const isBrokenOff = status === 'rejected' && progress.some((item) => item.status === 'failed');
  return [
    { label: text.submitted, at: createdAt, state: 'done' },
    { label: text.processing, at: firstAnswerAt ?? null, state: hasEnded ? 'done' : underWay },
    {
      label: hasEnded ? text[isBrokenOff ? 'failed' : status] : text.ending,
      at: finishedAt,
      state: hasEnded ? 'done' : 'ahead',
    },
  ];
}

export function Timeline({ request }: { request: RaiseRequest }): ReactElement {
  const text = useText(timelineText);
  const format = useFormat();
  const timeOf = ({ at, state }: Stage): string => {
    if (at) return `${format.shortDay(at)} ${seoulTime(at)}`;
    return state === 'current' ? text.now : '';
  };
  return (
    <Stack gap="none" role="list">
      {stagesOf(request, text).map((stage, index) => (
        <Stack key={index} gap="none" role="listitem">
          {index > 0 && <Rail $isDone={stage.state !== 'ahead'} />}
          <Inline gap="md">
            <Icon {...MARKS[stage.state]} size={22} />
            <Inline grow wrap justify="space-between">
              <Text
                variant="small"
                weight={stage.state === 'current' ? '700' : '500'}
                color={stage.state === 'ahead' ? 'subtle' : 'text'}
              >
                {stage.label}
              </Text>
              <Text variant="caption" color="subtle">
                {timeOf(stage)}
              </Text>
            </Inline>
          </Inline>
        </Stack>
      ))}
    </Stack>
  );
}
