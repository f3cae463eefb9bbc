import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { Heading } from '@/components/base/Text';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { ImportCard } from '@/components/imports/ImportCard';
import { Review, ReviewFooter } from '@/components/imports/Review';
import { Saved } from '@/components/imports/Saved';
import { Sources } from '@/components/imports/Sources';
import { importText } from '@/components/imports/words';
import { useDroppedFiles } from '@/hooks/imports/useDroppedFiles';
import { useImport } from '@/hooks/imports/useImport';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { itemsOf } from '@/services/api/endpoints';
import { useImportsInfiniteQuery } from '@/services/api/imports';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const text = useText(importText);
  const query = useImportsInfiniteQuery();
  const flow = useImport();
  useDroppedFiles((files) => flow.isSaving || flow.add(files));

  if (flow.saved) {
    const footer = (
      <>
        <Button label={text.toHome} onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
        <Button variant="text" label={text.importMore} onPress={flow.startOver} />
      </>
    );
    return (
      <Page key="saved" title={text.title} footer={footer}>
        <Saved outcomes={flow.saved} />
      </Page>
    );
  }

  if (flow.files.length > 0) {
    return (
      <Page key="review" title={text.title} footer={<ReviewFooter flow={flow} />}>
        <Review flow={flow} />
        <LeaveGuard when words={flow.isSaving ? text.leaveWhileSaving : text.leave} />
      </Page>
    );
  }

  const records = itemsOf(query.currentData);
  return (
    <Page
      title={text.title}
      query={query}
      list={{
        items: records,
        keyOf: (record) => record.id,
        renderItem: (record) => <ImportCard record={record} />,
        paging: query,
      }}
      footer={<Button icon="folder-open" label={text.pick} onPress={flow.pick} />}
    >
      <Sources onPick={flow.pick} />
      <QueryState query={query}>
        {() => records.length > 0 && <Heading>{text.history}</Heading>}
      </QueryState>
    </Page>
  );
}
