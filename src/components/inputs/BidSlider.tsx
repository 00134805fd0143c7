import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { useLargeText } from '@/hooks/useLargeText';
import { useLook, usePalette, type Look } from '@/theme/look';

const THUMB = 28;

interface BidSliderProps {
  /** Any numeric scale will do. Counting whole steps keeps floats away from money. */
  min: number;
  max: number;
  step: number;
  value: number;
  /** Where the tick goes: the bid now in force, on the same scale. */
  current: number;
  onChange: (value: number) => void;
  minLabel: string;
  maxLabel: string;
  /** The value as it is spoken, such as "1.44 USD". */
  valueLabel: string;
}

/** A slider named "Bid", with its ends labelled and a tick at the current bid. */
export function BidSlider({
  min,
  max,
  step,
  value,
  current,
  onChange,
  minLabel,
  maxLabel,
  valueLabel,
}: BidSliderProps): ReactElement {
  const styles = useLook(sliderLook);
  const { pageClear } = usePalette();
  const onTrack = (position: number): number => Math.min(max, Math.max(min, position));
  const percentAt = (position: number): number =>
    max > min ? ((onTrack(position) - min) / (max - min)) * 100 : 0;
  const currentPercent = percentAt(current);
  const roomForWord = !useLargeText() && currentPercent > 28 && currentPercent < 70;
  return (
    <View>
      {/* The platforms draw sliders differently, so theirs is clear, and takes the touches over this one. */}
      <View style={styles.drawing}>
        <View style={[styles.track, styles.filled, { flex: percentAt(value) }]} />
        <View style={styles.thumb} />
        <View style={[styles.track, { flex: 100 - percentAt(value) }]} />
      </View>
      <Slider
        accessibilityLabel="Bid"
        // A phone's slider ignores the aria props, and a browser's this one.
        accessibilityValue={{ text: valueLabel }}
        aria-valuetext={valueLabel}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percentAt(value))}
        tapToSeek
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={onTrack(value)}
        onValueChange={onChange}
        thumbSize={THUMB}
        thumbTintColor={pageClear}
        minimumTrackTintColor={pageClear}
        maximumTrackTintColor={pageClear}
        style={styles.slider}
      />
      <View style={styles.travel}>
        <View style={[styles.marker, { left: `${currentPercent}%` }]}>
          <View style={styles.tick} />
          {roomForWord && (
            <AppText aria-hidden muted variant="label">
              Current
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.ends}>
        <AppText muted variant="label">
          {minLabel}
        </AppText>
        <AppText muted variant="label">
          {maxLabel}
        </AppText>
      </View>
    </View>
  );
}

const sliderLook = ({ palette, radius, shadow, size }: Look) =>
  StyleSheet.create({
    slider: { height: size.target },
    drawing: {
      position: 'absolute',
      width: '100%',
      height: size.target,
      flexDirection: 'row',
      alignItems: 'center',
    },
    track: { height: 6, marginHorizontal: -1, borderRadius: 3, backgroundColor: palette.tones.neutral.edge },
    filled: { backgroundColor: palette.accent },
    thumb: {
      zIndex: 1,
      width: THUMB,
      height: THUMB,
      borderRadius: radius.pill,
      borderWidth: 2.5,
      borderColor: palette.accent,
      backgroundColor: palette.white,
      boxShadow: shadow.header,
    },
    marker: { position: 'absolute', width: 64, marginLeft: -32, alignItems: 'center' },
    travel: { height: 7, marginHorizontal: THUMB / 2, marginTop: -7, pointerEvents: 'none' },
    tick: { width: 2, height: 7, borderRadius: 1, backgroundColor: palette.outline },
    ends: { flexDirection: 'row', justifyContent: 'space-between' },
  });
