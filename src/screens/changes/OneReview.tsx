import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import { Notice } from '@/components/feedback/Notice';
import { CheckRow } from '@/components/inputs/CheckRow';
import { AppText } from '@/components/layout/AppText';
import { FactList } from '@/components/layout/FactList';
import { SheetBody } from '@/components/layout/SheetBody';
import type { Review } from '@/features/changes/application/proposal.selectors';
import { startNowTicked } from '@/features/changes/application/proposal.slice';
import { kindOf } from '@/features/changes/domain/change.rules';
import type { ReviewLine } from '@/features/changes/domain/review.rules';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { space } from '@/theme/scales';

import { ConfirmFooter } from './ConfirmFooter';
import { ConfirmNotice } from './ConfirmNotice';
import { ShiftView } from './ShiftView';
import { useSpendText } from './useSpendText';

/** The heading may cut a longer subject short, so it is repeated in full among the notes. */
const SHORT_SUBJECT = 64;

/** The confirm sheet for a single change of any kind. */
export function OneReview({ review, line }: { review: Review; line: ReviewLine }): ReactElement {
  const dispatch = useAppDispatch();
  const { change, obstacle } = line;
  const kind = kindOf(change);
  const { title, subject, sentence, shifts, ...told } = kind.describe(change, review.world);
  const spend = useSpendText(review.proposal, change);
  const facts = spend ? [{ label: 'Spent', value: spend }, ...told.facts] : told.facts;
  const warnings = line.warning ? [line.warning, ...told.warnings] : told.warnings;
  const notes = subject.length > SHORT_SUBJECT ? [...told.notes, subject] : told.notes;
  useAnnouncement(obstacle ?? [sentence, ...warnings].join('. '));

  return (
    <SheetBody
      icon={change.kind === 'edit' ? 'shield-checkmark-outline' : kind.summarize(change).icon}
      title={title}
      subtitle={subject}
      footer={<ConfirmFooter review={review} />}
    >
      <ConfirmNotice review={review} place="body" />
      {obstacle && <Notice tone="warning" text={obstacle} />}
      {!obstacle && warnings.map((warning) => <Notice key={warning} tone="warning" text={warning} />)}
      {shifts.length > 0 && (
        <View accessible role="group" aria-label={sentence} style={styles.shifts}>
          {shifts.map((shift) => (
            <ShiftView key={shift.label} shift={shift} />
          ))}
        </View>
      )}
      {change.kind === 'createCampaign' && review.proposal.finishes && (
        <CheckRow
          label="Start now"
          checked={change.plan.startNow}
          onChange={(on) => dispatch(startNowTicked(on))}
        />
      )}
      {facts.length > 0 && <FactList facts={facts} />}
      {!obstacle &&
        notes.map((note) => (
          <AppText key={note} muted variant="detail">
            {note}
          </AppText>
        ))}
    </SheetBody>
  );
}

const styles = StyleSheet.create({ shifts: { gap: space.md } });
