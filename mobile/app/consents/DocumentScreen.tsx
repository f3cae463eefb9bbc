import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { Text } from '@/components/base/Text';
import { consentsText } from '@/components/consents/words';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useLegalDocumentQuery } from '@/services/api/config';
import { NotFound } from '@/navigation/NotFound';

export function DocumentScreen({ route: { params } }: ScreenProps<'Document'>): ReactElement {
  const { documents } = useText(consentsText);
  // The name may come from a typed URL.
  const isKnown = Object.hasOwn(documents, params.name);
  const query = useLegalDocumentQuery({ params }, { skip: !isKnown });
  if (!isKnown) return <NotFound />;
  return (
    <Page title={documents[params.name]} query={query}>
      <QueryState query={query}>
        {({ text }) => (
          <Card>
            <Text selectable>{text.trim()}</Text>
          </Card>
        )}
      </QueryState>
    </Page>
  );
}
