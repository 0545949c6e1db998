import type { Training } from '@gym/core/sync/predict';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useGutter } from '../../../components/layout/useListInsets';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useT } from '../../../i18n/useT';
import { space } from '../../../theme';
import { progressOn } from './pathProgress';
import { PathTab } from './PathTab';

interface Props {
  training: Training;
  chosenId: string;
  onChoose: (pathId: string) => void;
}

export function PathPicker({
  training,
  chosenId,
  onChoose,
}: Props): ReactElement {
  const t = useT();
  const gutter = useGutter();
  const still = useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const [places, setPlaces] = useState<Record<string, number>>({});
  const chosenX = places[chosenId] ?? 0;

  // A little of the tab before it stays in view, to show that there is one.
  useEffect(() => {
    scroller.current?.scrollTo({
      x: Math.max(0, chosenX - space.xxl),
      animated: !still,
    });
  }, [chosenX, still]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={t('home.paths.choose')}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={[styles.tabs, { paddingHorizontal: gutter }]}
    >
      {training.rules.paths.map((path) => (
        <PathTab
          key={path.id}
          title={path.title}
          {...progressOn(path, training.standing)}
          isChosen={path.id === chosenId}
          onPress={() => onChoose(path.id)}
          onPlaced={(x) => setPlaces((known) => ({ ...known, [path.id]: x }))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: space.sm },
});
