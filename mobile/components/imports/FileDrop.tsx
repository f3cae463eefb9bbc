import { CommonActions } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { RoundIcon } from '@/components/base/Icon';
import { Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { holdDropped } from '@/hooks/imports/useDroppedFiles';
import { useText } from '@/hooks/useText';
import type { StackProps } from '@/navigation/Frame';
import { watchDrops } from '@/services/device/file-drop';
import { useAppSelector } from '@/store/hooks';
import { importText } from './words';

/** Files that are dropped on any screen lead to the import. */
export function FileDrop({ state, navigation }: StackProps): ReactElement | null {
  const { colors, tones, radius, space } = useTheme();
  const text = useText(importText);
  const [isOver, setOver] = useState(false);
  const isLocked = useAppSelector(({ lock }) => lock.isLocked);
  const isImporting = state.routes[state.index]?.name === 'Import';
  useEffect(
    () =>
      watchDrops({
        // Another screen's sheet would stay over the import, and may be asking for a certificate.
        accepts: ({ isOnSheet }) => !isLocked && (isImporting || !isOnSheet),
        onHover: setOver,
        onDrop(files) {
          holdDropped(files);
          navigation.dispatch(CommonActions.navigate('Import', undefined, { pop: true }));
        },
      }),
    [navigation, isLocked, isImporting],
  );
  if (!isOver) return null;
  return (
    <Stack
      role="status"
      align="center"
      justify="center"
      style={[
        StyleSheet.absoluteFill,
        {
          pointerEvents: 'none',
          margin: space.md,
          padding: space.lg,
          borderWidth: 2,
          borderStyle: 'dashed',
          borderColor: tones.primary.fill,
          borderRadius: radius.xl,
          backgroundColor: colors.card,
        },
      ]}
    >
      <RoundIcon name="download" size={72} />
      <Text variant="heading" align="center">
        {text.dropHere}
      </Text>
    </Stack>
  );
}
