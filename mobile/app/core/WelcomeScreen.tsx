import type { ReactElement } from 'react';
import { Page } from '@/components/base/Page';

export function WelcomeScreen(): ReactElement {
  return <Page title="Credit Score Finance" />;
}
