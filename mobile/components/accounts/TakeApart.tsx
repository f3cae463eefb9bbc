import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Button } from '@/components/base/Button';
import { Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useTakeAccountApartMutation } from '@/services/api/accounts';

interface TakeApartProps {
  /** An account's or a card's. */
  id: string;
  words: Record<'joined' | 'takeApart', string>;
}

/** It needs no confirming: Assets then shows them side by side, and asks. */
export function TakeApart({ id, words }: TakeApartProps): ReactElement {
  const navigation = useNavigation();
  const { space } = useTheme();
  const toastFailure = useFailureToast();
  const [takeApart, { isLoading }] = useTakeAccountApartMutation();
  return (
    <Stack gap="none" align="flex-start">
      <Text variant="caption" color="subtle">
        {words.joined}
      </Text>
      <Stack style={{ marginLeft: -space.xs, marginBottom: -space.sm, maxWidth: '100%' }}>
        <Button
          variant="text"
          compact
          needsNetwork
          loading={isLoading}
          label={words.takeApart}
          onPress={() =>
            takeApart({ params: { id } })
              .unwrap()
              .then(() => {
                if (navigation.isFocused())
                  navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Assets' }));
              })
              .catch(toastFailure)
          }
        />
      </Stack>
    </Stack>
  );
}
