import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useText } from '@/hooks/useText';
import { useAppSelector } from '@/store/hooks';
import { Button, IconButton } from './Button';
import { KeyboardAvoider } from './keyboard';
import { Inline, Stack } from './Layout';
import { SlideUp } from './SlideUp';
import { Heading, Text } from './Text';
import { ToastHost } from './Toast';
import { baseText } from './words';

const Panel = styled.View<{ $isFloating: boolean }>`
  flex-shrink: 1;
  border-radius: ${({ theme, $isFloating }) => ($isFloating ? theme.radius.xl : 0)}px;
  border-top-left-radius: ${({ theme }) => theme.radius.xl}px;
  border-top-right-radius: ${({ theme }) => theme.radius.xl}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view while the body scrolls. */
  footer?: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  children,
  footer,
}: SheetProps): ReactElement | null {
  const { colors, space, columnWidth } = useTheme();
  const insets = useSafeAreaInsets();
  const text = useText(baseText);
  const isCramped = useIsCramped();
  // It floats in the middle of a window that it would not fill.
  const isFloating = useWindowDimensions().width > columnWidth + 2 * space.xxxl;
  // A modal would be drawn over the lock.
  const isLocked = useAppSelector((state) => state.lock.isLocked);
  if (!visible || isLocked) return null;
  const outside = (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onClose}
      style={{ flex: 1, minHeight: insets.top + space.xxxl, outlineWidth: 0 }}
    />
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoider style={{ flex: 1, backgroundColor: colors.overlay }}>
        {outside}
        <SlideUp
          distance={isFloating ? space.xxl : undefined}
          style={{ flexShrink: 1, width: '100%', maxWidth: columnWidth, alignSelf: 'center' }}
        >
          <Panel $isFloating={isFloating} style={{ paddingBottom: insets.bottom + space.lg }}>
            <Inline justify="space-between" style={{ padding: space.md, paddingLeft: space.xl }}>
              <Heading variant={isCramped ? 'label' : 'heading'} style={{ minWidth: 0 }}>
                {title}
              </Heading>
              <IconButton icon="close" tone="neutral" label={text.close} onPress={onClose} />
            </Inline>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                gap: space.md,
                paddingHorizontal: space.xl,
                paddingVertical: space.xs,
              }}
            >
              {children}
            </ScrollView>
            {Boolean(footer) && (
              <Stack gap="sm" style={{ paddingHorizontal: space.xl, paddingTop: space.lg }}>
                {footer}
              </Stack>
            )}
          </Panel>
        </SlideUp>
        {isFloating && outside}
      </KeyboardAvoider>
      {/* A modal covers the app's own toasts. */}
      <ToastHost />
    </Modal>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
  needsNetwork?: boolean;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const text = useText(baseText);
  const footer = (
    <>
      <Button
        label={props.confirmLabel}
        variant={props.destructive ? 'danger' : 'primary'}
        loading={props.loading}
        needsNetwork={props.needsNetwork}
        onPress={props.onConfirm}
      />
      <Button label={props.cancelLabel ?? text.cancel} variant="text" onPress={props.onClose} />
    </>
  );
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose} footer={footer}>
      <Text color="muted">{props.message}</Text>
      {props.children}
    </Sheet>
  );
}
