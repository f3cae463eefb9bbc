import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useText } from '@/hooks/useText';
import { usePane } from '@/navigation/panes';
import { useGoBack } from '@/navigation/useGoBack';
import { useAppSelector } from '@/store/hooks';
import { Badge } from './Badge';
import { IconButton } from './Button';
import { Card } from './Card';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { baseText } from './words';

export interface TitleCardProps {
  title: string;
  right?: ReactNode;
  /** Under the title, such as a month stepper. */
  below?: ReactNode;
}

/** Null on a tab and on the first screen of a stage. */
function useBackAction(): (() => void) | null {
  const navigation = useNavigation();
  const { name } = useRoute();
  const state = navigation.getState();
  const goBack = useGoBack();
  if (state?.type !== 'stack' || name === state.routeNames[0]) return null;
  return goBack;
}

export function TitleCard({ title, right, below }: TitleCardProps): ReactElement {
  const { space, touchSize } = useTheme();
  const text = useText(baseText);
  const isDemo = useAppSelector((state) => state.device.preferences.demoData);
  const { side } = usePane();
  const isCramped = useIsCramped();
  const goBack = useBackAction();
  const start = goBack && <IconButton icon="chevron-back" label={text.back} onPress={goBack} />;
  return (
    <Card gap="none" style={{ padding: space.xs + 2 }}>
      <Inline gap="none" style={{ minHeight: touchSize, paddingLeft: start ? 0 : space.md - 2 }}>
        {start}
        <Inline
          wrap
          grow
          gap="xs"
          justify="space-between"
          style={{ paddingRight: right ? 0 : space.sm }}
        >
          <Text variant={isCramped ? 'label' : 'title'} weight="700" role="heading" aria-level={1}>
            {title}
          </Text>
          {isDemo && side !== 'detail' && (
            <Stack>
              <Badge label={text.demoData} tone="warning" />
            </Stack>
          )}
        </Inline>
        {right}
      </Inline>
      {below}
    </Card>
  );
}
