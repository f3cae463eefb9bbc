import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { watchDrops, type DropListeners } from '@/services/device/file-drop';

/** Takes files that are dropped while this screen is in front. True while some are held over it. */
export function useFileDrop(onDrop: DropListeners['onDrop']): boolean {
  const isFocused = useIsFocused();
  const [isOver, setOver] = useState(false);
  const drop = useEffectEvent(onDrop);
  useEffect(() => {
    if (isFocused) return watchDrops({ onHover: setOver, onDrop: (files) => drop(files) });
  }, [isFocused]);
  return isOver;
}
