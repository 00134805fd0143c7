import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { lockedName } from '@/components/inputs/Padlock';
import { Tappable } from '@/components/inputs/Tappable';
import { AppText } from '@/components/layout/AppText';
import { cardSurface } from '@/components/layout/Card';
import { Icon, type IconName } from '@/components/layout/Icon';
import { IconTile } from '@/components/layout/IconTile';
import { zoneName } from '@/core/format/zones';
import { selectOrgLocked } from '@/features/account/application/orgLock.selectors';
import { readOrg } from '@/features/account/application/orgs.thunks';
import { orgCaveat } from '@/features/account/domain/orgs.rules';
import type { ListedOrg } from '@/features/ads/domain/org.types';
import { useLook, usePalette, type Look } from '@/theme/look';

import { useAttempt } from './useAttempt';

const MARKS: Record<ListedOrg['access'] | 'active' | 'locked', IconName> = {
  open: 'chevron-forward',
  unread: 'refresh',
  unsupported: 'ban-outline',
  active: 'checkmark-circle',
  locked: 'lock-closed',
};

interface OrgRowProps {
  org: ListedOrg;
  active: boolean;
  onChoose: () => void;
}

/** One organization in the picker. Tapping one whose details failed to load reads them again. */
export function OrgRow({ org, active, onChoose }: OrgRowProps): ReactElement {
  const styles = useLook(rowLook);
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const locked = useAppSelector((state) => selectOrgLocked(state, org.orgId));
  const { busy, failure, run } = useAttempt();

  const unread = org.access === 'unread';
  const unsupported = org.access === 'unsupported';
  const facts = [`ID ${org.orgId}`];
  if (!unread) facts.push(org.currency);
  if (org.access === 'open') facts.push(`${zoneName(org.timeZone)} time`);
  const caveat = orgCaveat(unread && failure ? { ...org, reason: failure.message } : org);
  const spoken = [org.name, ...facts, active && 'in use', caveat].filter(Boolean).join(', ');
  const standing = locked ? 'locked' : org.access;

  return (
    <Tappable
      aria-label={lockedName(spoken, locked)}
      aria-busy={busy}
      disabled={unsupported}
      onPress={unread ? () => run(() => dispatch(readOrg(org))) : onChoose}
      style={[styles.row, active && styles.active, unsupported && styles.unsupported]}
    >
      <IconTile icon="business-outline" tone={org.access === 'open' ? 'accent' : 'neutral'} size={36} />
      <View style={styles.lines}>
        <AppText variant="bodyStrong" muted={unsupported}>
          {org.name}
        </AppText>
        <AppText muted variant="detail">
          {facts.join(' · ')}
        </AppText>
        {caveat ? (
          <AppText variant="label" tone={unsupported ? 'neutral' : 'warning'}>
            {caveat}
          </AppText>
        ) : null}
      </View>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette.inkMuted} />
      ) : (
        <Icon
          name={MARKS[active ? 'active' : standing]}
          size={active ? 24 : 18}
          color={active ? palette.accent : palette.inkMuted}
        />
      )}
    </Tappable>
  );
}

const rowLook = (look: Look) =>
  StyleSheet.create({
    row: {
      ...cardSurface(look),
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: look.space.md,
      padding: look.space.card,
    },
    active: { borderColor: look.palette.accent },
    // Not dimmed like other disabled controls: its reason has to stay readable.
    unsupported: { opacity: 1, backgroundColor: look.palette.page, borderStyle: 'dashed' },
    lines: { flex: 1, gap: 2 },
  });
