import { holdingOf } from '@csf/contract/credit/holding';
import { productName } from '@csf/contract/institutions/product-name';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { Checkbox } from '@/components/form/Toggle';
import type { Disputes } from '@/hooks/credit/useDisputes';
import { useHoldingTerms } from '@/hooks/credit/useFindingDetails';
import { useInstitutionName } from '@/hooks/useInstitutionName';
import { useOnline } from '@/hooks/useOnline';
import { useText } from '@/hooks/useText';
import { notMeText } from './watch-words';

/** The member's own loans and cards wait behind a button, so that what to do stays in sight. */
export function DisputesCard({ disputes }: { disputes: Disputes }): ReactElement {
  const text = useText(notMeText);
  const nameOf = useInstitutionName();
  const termsOf = useHoldingTerms();
  const isOnline = useOnline();
  const [showsAll, setShowsAll] = useState(false);
  const { listed, isSaving, setDisputed } = disputes;
  const disputed = listed.filter(({ dispute }) => dispute);
  const shown = showsAll ? listed : disputed;
  return (
    <Card title={text.notMine} gap="sm">
      {shown.map((held) => (
        <Checkbox
          key={held.id}
          label={productName(nameOf(held.institutionName), held.institutionName, held.name)}
          description={termsOf(holdingOf(held)).join(' · ')}
          value={held.dispute !== undefined}
          disabled={isSaving || !isOnline}
          onChange={(isDisputed) => {
            setShowsAll(true);
            setDisputed(held.id, isDisputed);
          }}
        />
      ))}
      <Text variant="small" color="muted">
        {disputed.length > 0 ? text.takeBack : text.chooseHelp}
      </Text>
      {shown.length < listed.length && (
        <Button variant="secondary" compact label={text.choose} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}
