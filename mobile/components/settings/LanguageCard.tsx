import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { SegmentedControl, type Option } from '@/components/base/SegmentedControl';
import { useLanguageChoice } from '@/hooks/useLanguageChoice';
import { useText } from '@/hooks/useText';
import type { LanguageChoice } from '@/store/device';
import { LANGUAGE_NAMES, settingsText } from './words';

export function LanguageCard(): ReactElement {
  const text = useText(settingsText);
  const [choice, choose] = useLanguageChoice();
  const options: Option<LanguageChoice>[] = [
    { value: 'system', label: text.deviceLanguage },
    { value: 'ko', label: LANGUAGE_NAMES.ko },
    { value: 'en', label: LANGUAGE_NAMES.en },
  ];
  return (
    <Card title={text.language}>
      <SegmentedControl label={text.language} options={options} value={choice} onChange={choose} />
    </Card>
  );
}
