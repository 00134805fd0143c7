import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/bootstrap/store.hooks';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/inputs/Button';
import { countOf } from '@/core/format/numbers';
import { dotted } from '@/core/text/words';
import { UNASKED_CHECK } from '@/features/monitoring/domain/attention.rules';
import { attentionCaption, coverageCaption } from '@/features/monitoring/domain/captions.rules';
import { CAMPAIGNS } from '@/features/monitoring/domain/parts.rules';
import { accountProblem } from '@/features/monitoring/domain/serving.rules';
import { useChangeNotices } from '@/screens/changes/useChangeNotices';
import { space } from '@/theme/scales';

import type { ScopeView } from './useScope';

type Entry = ComponentProps<typeof Notice> & { key: string };

function useOwnNotices({ org, reading, attention }: ScopeView): Entry[] {
  const { navigate } = useNavigation();
  const notices: Entry[] = [];

  const problem = accountProblem(org, reading.holdings.objects.list(CAMPAIGNS));
  if (problem) notices.push({ key: 'account', tone: 'error', text: problem });

  const { findings, checked, total, thorough } = attention;
  // A check that is still under way is not worth a line by itself.
  const stoppedShort = useAppSelector((state) =>
    state.monitoring.view.stage === 'settled'
      ? !thorough
      : checked < total && checked >= UNASKED_CHECK.campaigns,
  );
  if (findings.length > 0 || stoppedShort) {
    notices.push({
      key: 'attention',
      tone: findings.length > 0 ? 'warning' : 'neutral',
      text: dotted(
        findings.length > 0 ? attentionCaption(attention) : 'Look for wasted spend',
        coverageCaption(attention),
      ),
      onPress: () => navigate('Attention'),
    });
  }
  return notices;
}

/** The most urgent notice, with the rest one tap away. */
export function NoticeLine({ view }: { view: ScopeView }): ReactElement | null {
  const [expanded, setExpanded] = useState(false);
  const notices: Entry[] = [...useChangeNotices(), ...useOwnNotices(view)];
  const [first, ...rest] = notices.map(({ key, ...notice }) => <Notice key={key} {...notice} />);
  if (!first) return null;
  return (
    <>
      <View style={styles.line}>
        <View style={styles.first}>{first}</View>
        {rest.length > 0 && (
          <Button
            compact
            variant="secondary"
            label={expanded ? 'Less' : `+${rest.length}`}
            spokenLabel={expanded ? 'Fewer notices' : countOf(rest.length, 'more notice')}
            onPress={() => setExpanded(!expanded)}
          />
        )}
      </View>
      {expanded && rest}
    </>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: space.sm }, first: { flex: 1 } });
