import type { Category } from '@csf/contract/cards/categories';
import type { CategoryChange, Transaction } from '@csf/contract/transactions/schemas';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { Sheet } from '@/components/base/Sheet';
import { showToast } from '@/components/base/Toast';
import { CATEGORY_LOOKS, useCategoryName } from '@/components/cards/categories';
import { Checkbox } from '@/components/form/Toggle';
import { formText } from '@/components/form/words';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import { useChangeCategoryMutation } from '@/services/api/transactions';
import { CategoryGrid } from './CategoryGrid';
import { transactionText } from './words';

interface CategoryProps extends Pick<Transaction, 'id' | 'memo' | 'categoryScope'> {
  category: Category;
}

function CategorySheet({
  id,
  memo,
  category,
  categoryScope,
  onClose,
}: CategoryProps & { onClose: () => void }): ReactElement {
  const text = useText(transactionText);
  const formWords = useText(formText);
  const toastFailure = useFailureToast();
  const [chosen, choose] = useState(category);
  const [isForMerchant, setForMerchant] = useState(categoryScope === 'merchant');
  const [change, { isLoading }] = useChangeCategoryMutation();

  async function send(body: CategoryChange): Promise<void> {
    const { error } = await change({ params: { id }, body });
    if (error) return toastFailure(error);
    onClose();
    showToast(text.saved);
  }
  const footer = (
    <>
      {memo ? (
        <Checkbox label={text.forMerchant(memo)} value={isForMerchant} onChange={setForMerchant} />
      ) : null}
      <Button
        label={formWords.save}
        needsNetwork
        loading={isLoading}
        onPress={() => send({ category: chosen, scope: isForMerchant ? 'merchant' : 'once' })}
      />
    </>
  );
  return (
    <Sheet visible title={text.changeCategory} onClose={onClose} footer={footer}>
      <CategoryGrid label={text.category} value={chosen} onChange={choose} />
      {categoryScope && (
        <Button
          variant="text"
          compact
          needsNetwork
          disabled={isLoading}
          label={text.undo[categoryScope]}
          onPress={() => send({ category: null, scope: categoryScope })}
        />
      )}
    </Sheet>
  );
}

export function CategoryCard(props: CategoryProps): ReactElement {
  const { category, categoryScope } = props;
  const text = useText(transactionText);
  const nameOf = useCategoryName();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Card title={text.category}>
      <Row
        {...CATEGORY_LOOKS[category]}
        title={nameOf(category)}
        subtitle={categoryScope ? text.scopes[categoryScope] : text.automatic}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <CategorySheet {...props} onClose={() => setChoosing(false)} />}
    </Card>
  );
}
