import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lockedName, Padlock } from '@/components/inputs/Padlock';
import { TAB_ROLE } from '@/components/inputs/tabRole';
import { Tappable } from '@/components/inputs/Tappable';
import { useKeyboardVisible } from '@/hooks/useKeyboardVisible';
import { useLook, usePalette, type Look } from '@/theme/look';
import { FIXED_TEXT_SCALE } from '@/theme/scales';

import { AppText } from './AppText';
import { BAR_HEIGHT, DISC_RISE, FloatingBar } from './FloatingBar';
import { Icon } from './Icon';
import { useDockCovered } from './useDockCover';

const TABS = ['Campaigns', 'Create', 'Settings'] as const;
const SIDE_ICONS = { Campaigns: 'stats-chart', Settings: 'settings' } as const;

export type DockTab = (typeof TABS)[number];

interface DockProps {
  active: string;
  onSelect: (tab: DockTab) => void;
  /** Puts a padlock on Create, which stays tappable. */
  createLocked?: boolean;
}

/** The floating tab bar. It steps aside for the keyboard and for a `SelectionBar`. */
export function Dock({ active, onSelect, createLocked }: DockProps): ReactElement | null {
  const styles = useLook(dockLook);
  const palette = usePalette();
  const keyboardVisible = useKeyboardVisible();
  const covered = useDockCovered();
  if (keyboardVisible || covered) return null;

  return (
    <FloatingBar overhang={DISC_RISE}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => {
          const selected = tab === active;
          return (
            <Tappable
              key={tab}
              role={TAB_ROLE}
              aria-label={lockedName(tab, tab === 'Create' && createLocked)}
              aria-selected={selected}
              onPress={() => onSelect(tab)}
              style={styles.tab}
            >
              {tab === 'Create' ? (
                <View style={styles.disc}>
                  <Icon name="add" size={28} color={palette.onAccent} />
                  {createLocked && <Padlock inset={-4} />}
                </View>
              ) : (
                <Icon
                  name={selected ? SIDE_ICONS[tab] : `${SIDE_ICONS[tab]}-outline`}
                  size={22}
                  color={selected ? palette.accent : palette.inkMuted}
                />
              )}
              <AppText
                variant="badge"
                tone={selected ? 'accent' : 'neutral'}
                maxFontSizeMultiplier={FIXED_TEXT_SCALE}
              >
                {tab}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </FloatingBar>
  );
}

const dockLook = ({ palette, radius, shadow }: Look) =>
  StyleSheet.create({
    tabs: { flexDirection: 'row', alignItems: 'flex-end', pointerEvents: 'box-none' },
    tab: {
      flex: 1,
      minHeight: BAR_HEIGHT,
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: 3,
      paddingBottom: 13,
    },
    disc: {
      width: 60,
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 4,
      borderColor: palette.page,
      backgroundColor: palette.accent,
      boxShadow: shadow.card,
    },
  });
