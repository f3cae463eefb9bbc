import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { Inline, Stack } from '@/components/base/Layout';
import { MenuCard } from '@/components/base/MenuCard';
import { Sheet } from '@/components/base/Sheet';
import { Steps } from '@/components/base/Steps';
import { Heading, Text } from '@/components/base/Text';
import { useText } from '@/hooks/useText';
import { canDropFiles } from '@/services/device/file-drop';
import { guideText, type Source } from './guide-words';
import { SourceMark } from './SourceMark';
import { importText } from './words';

const SOURCES: Source[] = ['kakaobank', 'toss-bank', 'k-bank', 'banksalad', 'other'];

interface GuideProps {
  source: Source;
  onPick: () => void;
  onClose: () => void;
}

function Guide({ source, onPick, onClose }: GuideProps): ReactElement {
  const text = useText(guideText);
  const { pick } = useText(importText);
  const { title, steps, tip } = text.sources[source];
  return (
    <Sheet
      visible
      title={text.guideTitle(title)}
      onClose={onClose}
      footer={<Button icon="folder-open" label={pick} onPress={onPick} />}
    >
      <Steps steps={steps} />
      <Banner tone="secondary" message={tip} />
      <Text variant="caption" color="subtle">
        {text.mayDiffer}
      </Text>
    </Sheet>
  );
}

/** The places that a file can come from, each with how to get it. */
export function Sources({ onPick }: { onPick: () => void }): ReactElement {
  const text = useText(guideText);
  const [shown, setShown] = useState<Source>();
  return (
    <>
      <Stack gap="none">
        <Heading>{text.heading}</Heading>
        <Text variant="small" color="muted">
          {canDropFiles ? `${text.intro} ${text.drop}` : text.intro}
        </Text>
      </Stack>
      <Stack gap="sm">
        {SOURCES.map((source) => (
          <MenuCard
            key={source}
            title={text.sources[source].title}
            description={text.sources[source].description}
            leading={<SourceMark institutionId={source} isApp={source === 'banksalad'} size={48} />}
            onPress={() => setShown(source)}
          />
        ))}
      </Stack>
      <Inline gap="xs">
        <Icon name="lock-closed" size={14} tone="neutral" />
        <Text variant="caption" color="muted">
          {text.privacy}
        </Text>
      </Inline>
      {shown && <Guide source={shown} onPick={onPick} onClose={() => setShown(undefined)} />}
    </>
  );
}
