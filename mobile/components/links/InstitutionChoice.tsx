import type { Institution } from '@csf/contract/institutions/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { MenuCard } from '@/components/base/MenuCard';
import { useLanguage, useText } from '@/hooks/useText';
import { tick } from '@/services/device/haptics';
import { institutionNameIn } from '@/utils/institution';
import { chooseText } from './choose-words';
import { Monogram } from '@/components/base/Monogram';

interface InstitutionChoiceProps {
  institution: Institution;
  isChosen: boolean;
  isLinked: boolean;
  onToggle: () => void;
}

export function InstitutionChoice(props: InstitutionChoiceProps): ReactElement {
  const { institution, isChosen, isLinked, onToggle } = props;
  const text = useText(chooseText);
  const specialities: Partial<Record<string, string>> = text.specialities;
  return (
    <MenuCard
      title={institutionNameIn(useLanguage(), institution)}
      description={isLinked ? undefined : specialities[institution.id]}
      leading={<Monogram institution={institution} size={institution.internetOnly ? 48 : 36} />}
      checked={isChosen}
      onPress={() => {
        tick();
        onToggle();
      }}
    >
      {isLinked && <Badge label={text.linked} tone="success" icon="checkmark" />}
    </MenuCard>
  );
}
