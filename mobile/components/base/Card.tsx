import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Theme } from '@/theme';
import { compiled } from '@/theme/compiled';
import { Button, type ButtonProps } from './Button';
import { Inline, Stack, type LayoutProps } from './Layout';
import { Heading } from './Text';

export function cardStyle({ colors, radius, space, shadow }: Theme): ViewStyle {
  return compiled({
    backgroundColor: colors.card,
    borderRadius: radius.md,
    padding: space.lg,
    boxShadow: shadow,
  });
}

interface CardProps extends LayoutProps {
  title?: string;
  /** A link at the title's right, such as "See all". */
  action?: ButtonProps;
}

export function Card({ title, action, children, style, ...rest }: CardProps): ReactElement {
  const theme = useTheme();
  return (
    <Stack style={[cardStyle(theme), style]} {...rest}>
      {title !== undefined && (
        <Inline wrap justify="space-between" style={action && { marginVertical: -theme.space.sm }}>
          <Heading>{title}</Heading>
          {action && <Button variant="text" compact {...action} />}
        </Inline>
      )}
      {children}
    </Stack>
  );
}
