import type { ReactElement, ReactNode } from 'react';
import { useIsCramped } from '@/hooks/useIsCramped';
import { Inline, Stack, type LayoutProps } from './Layout';

interface WithAsideProps extends Pick<LayoutProps, 'align'> {
  /** A badge, a figure or a worded button. */
  aside: ReactNode;
  children: ReactNode;
}

/** Text with something at its right, which moves below where large text would squeeze the words. */
export function WithAside({ aside, align = 'center', children }: WithAsideProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Inline wrap={isCramped} align={align} gap={isCramped ? 'xs' : 'md'}>
      <Stack gap="none" style={isCramped ? { width: '100%' } : { flex: 1 }}>
        {children}
      </Stack>
      {Boolean(aside) && <Stack style={{ maxWidth: '100%' }}>{aside}</Stack>}
    </Inline>
  );
}
