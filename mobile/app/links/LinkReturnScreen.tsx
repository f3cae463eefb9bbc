import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, useState, type ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { EmptyState } from '@/components/base/States';
import { outcomeText } from '@/components/links/outcome-words';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useGoToStart } from '@/navigation/useGoToStart';

/**
 * Where a bank's page sends the member back. It only hands over to the screen that began the
 * sign-in: from a browser's pop-up by a message, and on a phone by stepping aside.
 */
export function LinkReturnScreen({ navigation }: ScreenProps<'LinkReturn'>): ReactElement {
  const text = useText(outcomeText);
  const goToStart = useGoToStart();
  const [isHandedOver] = useState(() => maybeCompleteAuthSession().type === 'success');
  const isOnTop = navigation.canGoBack();

  useEffect(() => {
    if (isOnTop) navigation.goBack();
  }, [isOnTop, navigation]);

  return (
    <Page title={text.title}>
      {isHandedOver || isOnTop ? (
        <EmptyState icon="sync" title={text.returning} />
      ) : (
        <EmptyState
          icon="alert"
          tone="warning"
          title={text.returnLost}
          message={text.returnLostHelp}
          action={{ label: text.start, onPress: goToStart }}
        />
      )}
    </Page>
  );
}
