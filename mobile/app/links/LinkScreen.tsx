import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { ConfirmSheet } from '@/components/base/Sheet';
import { QueryState, shownData } from '@/components/base/States';
import { showToast } from '@/components/base/Toast';
import { linkText } from '@/components/links/link-words';
import { LinkDetails } from '@/components/links/LinkDetails';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useLiveLink } from '@/hooks/links/useLiveLink';
import { useSyncNow } from '@/hooks/links/useSyncNow';
import { useLanguage, useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useUnlinkMutation } from '@/services/api/links';
import { institutionNameIn } from '@/utils/institution';

export function LinkScreen({ navigation, route }: ScreenProps<'Link'>): ReactElement {
  const text = useText(linkText);
  const language = useLanguage();
  const toastFailure = useFailureToast();
  const request = { params: { id: route.params.id } };
  const [unlink, unlinking] = useUnlinkMutation();
  const [isConfirming, setConfirming] = useState(false);
  // Letting go of the query lets unlinking drop it from the device's cache too.
  const query = useLiveLink(unlinking.isLoading || unlinking.isSuccess ? null : route.params.id);
  const name = query.data ? institutionNameIn(language, query.data.institution) : '';
  const link = shownData(query);
  const { refresh, isRefreshing } = useSyncNow(route.params.id, link);

  function onUnlinked(): void {
    setConfirming(false);
    showToast(text.unlinked(name));
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Assets' });
  }

  const refreshButton = link && link.status !== 'expired' && (
    <IconButton
      icon="refresh"
      label={text.refresh}
      needsNetwork
      loading={isRefreshing}
      onPress={refresh}
    />
  );
  return (
    <Page title={text.title} query={query} onRefresh={refresh} right={refreshButton}>
      <QueryState query={query}>
        {(shown) => (
          <>
            <LinkDetails link={shown} />
            <Button
              variant="secondary"
              icon="unlink"
              label={text.unlink}
              needsNetwork
              onPress={() => setConfirming(true)}
            />
          </>
        )}
      </QueryState>
      <ConfirmSheet
        visible={isConfirming}
        title={text.unlinkTitle(name)}
        message={text.unlinkHelp}
        confirmLabel={text.unlink}
        destructive
        needsNetwork
        loading={unlinking.isLoading}
        onConfirm={() => unlink(request).unwrap().then(onUnlinked, toastFailure)}
        onClose={() => setConfirming(false)}
      />
    </Page>
  );
}
