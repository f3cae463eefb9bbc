import type { ReactElement, ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useOnline } from '@/hooks/useOnline';
import { useLanguage, useText } from '@/hooks/useText';
import { isFailure, isRefusal, toFailure } from '@/services/http/failure';
import type { Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { RoundIcon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Heading, Text } from './Text';
import { baseText } from './words';

const Bone = styled.View`
  height: 16px;
  border-radius: ${({ theme }) => theme.radius.sm}px;
  background-color: ${({ theme }) => theme.colors.faintLine};
`;

export function Skeleton({ cards = 3 }: { cards?: number }): ReactElement {
  const text = useText(baseText);
  return (
    <Stack accessible role="progressbar" aria-label={text.loading}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Bone style={{ width: '40%' }} />
          <Bone style={index === 0 && { height: 72 }} />
          <Bone style={{ width: '70%' }} />
        </Card>
      ))}
    </Stack>
  );
}

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { space } = useTheme();
  return (
    <Card gap="lg">
      <Stack align="center" gap="sm" style={{ paddingVertical: space.md }}>
        <RoundIcon name={icon} tone={tone} size={64} />
        <Heading align="center">{title}</Heading>
        {message !== undefined && (
          <Text variant="small" color="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {children}
      {action && <Button {...action} />}
    </Card>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const text = useText(baseText);
  const failure = toFailure(error, useLanguage());
  if (!useOnline()) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title={text.offline}
        message={text.offlineHelp}
      />
    );
  }
  if (isRefusal(failure)) {
    return (
      <EmptyState
        icon="lock-closed"
        tone="neutral"
        title={text.refused}
        message={failure.message}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      tone="warning"
      title={text.loadFailed}
      message={failure.message}
      action={{ label: text.retry, variant: 'secondary', onPress: onRetry }}
    />
  );
}

/** The part of a query hook's result that the page frame reads. */
export interface QueryResult<Data = unknown> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

/** The reply to draw. A record that the server now refuses is not drawn from the cache. */
export function shownData<Data>({ currentData, error }: QueryResult<Data>): Data | undefined {
  return isFailure(error) && isRefusal(error) ? undefined : currentData;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A skeleton, then the reply or the reason that there is none. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const data = shownData(query);
  if (data !== undefined) return children(data);
  if (!query.error || query.isFetching) return <Skeleton />;
  return <ErrorState error={query.error} onRetry={query.refetch} />;
}
