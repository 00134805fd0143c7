import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLook, type Look } from '@/theme/look';

import { Pulse } from './Pulse';

/** A grey bar that holds the place of text that is loading. */
export function SkeletonBar({
  width,
  height = 12,
}: {
  width: DimensionValue;
  height?: number;
}): ReactElement {
  return <View style={[useLook(skeletonLook).bar, { width, height }]} />;
}

interface SkeletonCardsProps {
  rows?: number;
  /** For a list that has two columns on a tablet. */
  wide?: boolean;
}

/** Pulsing cards, named "Loading", for a list's first load. */
export function SkeletonCards({ rows = 3, wide }: SkeletonCardsProps): ReactElement {
  const styles = useLook(skeletonLook);
  const paired = useIsTablet() && wide;
  const figures = (
    <View style={styles.figures}>
      <SkeletonBar width="26%" height={24} />
      <SkeletonBar width="26%" height={24} />
      <SkeletonBar width="26%" height={24} />
    </View>
  );
  const cards = Array.from({ length: paired ? 2 * rows : rows }, (_, index) => (
    <Card key={index}>
      <SkeletonBar width="55%" height={16} />
      <SkeletonBar width="35%" />
      {figures}
      {figures}
    </Card>
  ));
  return (
    <Pulse accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      {paired ? <Columns>{cards}</Columns> : cards}
    </Pulse>
  );
}

const skeletonLook = ({ palette, space }: Look) =>
  StyleSheet.create({
    cards: { gap: space.md },
    figures: { flexDirection: 'row', justifyContent: 'space-between', marginTop: space.xs },
    bar: { borderRadius: 6, backgroundColor: palette.well },
  });
