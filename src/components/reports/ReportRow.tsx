import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { CheckMark } from '@/components/inputs/CheckMark';
import { cardSurface } from '@/components/layout/Card';
import type { Metrics } from '@/features/ads/domain/report.types';
import { useLargeText } from '@/hooks/useLargeText';
import { useLook, type Look } from '@/theme/look';

import { MetricGrid } from './MetricGrid';
import { NoteLine, type Note } from './NoteLine';

interface ReportRowProps {
  /** The main button is named "<title>, <subtitle>". */
  title: string;
  subtitle?: string;
  /** What a tap anywhere on the card does. Without it the title is plain text. */
  onPress?: () => void;
  /** A `Badge`. */
  badge?: ReactNode;
  /** Outlined `IconButton`s, such as Pause. Hidden while selecting. */
  buttons?: ReactNode;
  note?: Note | null;
  /** A line above the metrics, such as a `BudgetBar`. */
  extra?: ReactNode;
  metrics?: Metrics | null;
  loading?: boolean;
  /** Under the metrics, such as a `ButtonRow` of compact buttons. Hidden while selecting. */
  footer?: ReactNode;
  /** Turns on selecting: the row gains a checkbox named by its title, and any tap toggles it. */
  selection?: { selected: boolean; onToggle: () => void } | null;
}

/** The card of a campaign, ad group, keyword or search term. */
export function ReportRow({
  title,
  subtitle,
  onPress,
  badge,
  buttons,
  note,
  extra,
  metrics,
  loading,
  footer,
  selection,
}: ReportRowProps): ReactElement {
  const styles = useLook(rowLook);
  const largeText = useLargeText();
  const press = selection?.onToggle ?? onPress;
  return (
    // Screen readers skip this outer surface, and so reach the button, the metrics and Pause one by one.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={press}
      style={({ pressed }) => [
        styles.card,
        selection?.selected && styles.selected,
        pressed && press && styles.pressed,
      ]}
    >
      <View style={styles.heading}>
        {selection && (
          <Pressable
            role="checkbox"
            aria-label={title}
            aria-checked={selection.selected}
            onPress={press}
            style={styles.check}
          >
            <CheckMark shape="circle" checked={selection.selected} />
          </Pressable>
        )}
        <View style={styles.identity}>
          <Pressable
            role={press ? 'button' : 'group'}
            aria-label={subtitle ? `${title}, ${subtitle}` : title}
            onPress={press}
            style={({ pressed }) => [
              styles.main,
              largeText && styles.ownLine,
              pressed && press && styles.mainPressed,
            ]}
          >
            <Text numberOfLines={largeText ? 4 : 2} style={styles.title}>
              {title}
            </Text>
            {subtitle ? (
              <Text numberOfLines={largeText ? 6 : 3} style={styles.subtitle}>
                {subtitle}
              </Text>
            ) : null}
          </Pressable>
          {badge}
        </View>
        {!selection && buttons}
      </View>
      {extra}
      {note && <NoteLine {...note} />}
      <View style={styles.metrics}>
        <MetricGrid metrics={metrics} loading={loading} />
      </View>
      {footer && !selection ? <View style={styles.footer}>{footer}</View> : null}
    </Pressable>
  );
}

const rowLook = (look: Look) => {
  const { opacity, palette, size, space, type } = look;
  return StyleSheet.create({
    card: {
      ...cardSurface(look),
      flexGrow: 1,
      gap: space.xs,
      paddingHorizontal: space.card,
      paddingTop: 10,
      paddingBottom: space.md,
    },
    selected: { borderColor: palette.accent },
    pressed: { backgroundColor: palette.well },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    check: {
      width: size.target,
      height: size.target,
      marginLeft: -10,
      marginRight: -6,
      alignItems: 'center',
      justifyContent: 'center',
    },
    identity: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 6,
      rowGap: 2,
    },
    main: { flexGrow: 1, flexShrink: 1, flexBasis: 120, minHeight: size.target, justifyContent: 'center' },
    ownLine: { flexBasis: '100%' },
    mainPressed: { opacity: opacity.pressed },
    // Stated, so that a name in Arabic or Hebrew still lines up with the rest of its card.
    title: { ...type.cardTitle, color: palette.ink, textAlign: 'left' },
    subtitle: { ...type.detail, color: palette.inkMuted },
    metrics: { marginTop: space.xs, paddingTop: space.sm, borderTopWidth: 1, borderColor: palette.hairline },
    footer: { marginTop: 6 },
  });
};
