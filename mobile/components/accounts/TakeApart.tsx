import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import { useTakeAccountApartMutation } from '@/services/api/accounts';
import { accountText } from './words';

/** It needs no confirming: Assets then shows the accounts side by side, and asks. */
export function TakeApart({ id }: { id: string }): ReactElement {
  const text = useText(accountText);
  const navigation = useNavigation();
  const toastFailure = useFailureToast();
  const [takeApart, { isLoading }] = useTakeAccountApartMutation();
  return (
    <Stack gap="none">
      <Text variant="caption" color="subtle">
        {text.joined}
      </Text>
      <Button
        variant="text"
        compact
        needsNetwork
        loading={isLoading}
        label={text.takeApart}
        onPress={() =>
          takeApart({ params: { id } })
            .unwrap()
            .then(() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Assets' })))
            .catch(toastFailure)
        }
      />
    </Stack>
  );
}
