import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Banner } from '@/components/base/Banner';
import { EmptyState } from '@/components/base/States';
import { Text } from '@/components/base/Text';
import { useText } from '@/hooks/useText';
import { personalText } from './words';

const RESET_COMMAND = 'npm run personal -- reset-password';
const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });

export function SetupLinkHelp(): ReactElement {
  const text = useText(personalText);
  return <EmptyState icon="link" title={text.openLink} message={text.openLinkNote} />;
}

export function ResetCommandHelp(): ReactElement {
  const text = useText(personalText);
  return (
    <EmptyState icon="terminal" title={text.resetHeading} message={text.resetNote}>
      <Text selectable variant="small" align="center" style={{ fontFamily: MONOSPACE }}>
        {RESET_COMMAND}
      </Text>
      <Banner tone="neutral" message={text.resetVariants} />
    </EmptyState>
  );
}
