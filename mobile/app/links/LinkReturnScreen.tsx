import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, useState, type ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { EmptyState } from '@/components/base/States';
import { showToast } from '@/components/base/Toast';
import { baseText } from '@/components/base/words';
import { LateReturn } from '@/components/links/LateReturn';
import { outcomeText } from '@/components/links/outcome-words';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useGoToStart } from '@/navigation/useGoToStart';
import { findUnfinished } from '@/services/links/unfinished';

type Props = ScreenProps<'LinkReturn'>;

/** To the screen that began the sign-in: from a pop-up by a message, on a phone by stepping aside. */
function HandOver({ navigation }: Pick<Props, 'navigation'>): ReactElement {
  const text = useText(outcomeText);
  const base = useText(baseText);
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
          action={{ label: base.toStart, onPress: goToStart }}
        />
      )}
    </Page>
  );
}

/** Where a bank's page sends the member back. It finishes the link itself if no screen is waiting. */
export function LinkReturnScreen({ navigation, route }: Props): ReactElement {
  const text = useText(outcomeText);
  const { code, state = '' } = route.params ?? {};
  const [unfinished] = useState(() => findUnfinished(state));
  if (!code || !unfinished) return <HandOver navigation={navigation} />;

  const { institutionId, redirectUri } = unfinished;
  return (
    <Page title={text.title}>
      <LateReturn
        institutionId={institutionId}
        credentials={{ code, state, redirectUri }}
        onLinked={({ id }) => {
          showToast(text.status.linked);
          if (navigation.isFocused()) navigation.replace('Link', { id });
        }}
        onRetry={() => navigation.popTo('LinkConsent', { institutions: institutionId })}
      />
    </Page>
  );
}
