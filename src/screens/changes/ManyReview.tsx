import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/inputs/Button';
import { CheckRow } from '@/components/inputs/CheckRow';
import { AppText } from '@/components/layout/AppText';
import { selectOrg } from '@/features/account/application/account.selectors';
import type { Review } from '@/features/changes/application/proposal.selectors';
import { lineTicked, proposalUpdated } from '@/features/changes/application/proposal.slice';
import { describeLine, describeMany } from '@/features/changes/domain/manyText.rules';
import type { ReviewLine } from '@/features/changes/domain/review.rules';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ConfirmFooter } from './ConfirmFooter';
import { ConfirmNotice } from './ConfirmNotice';
import { ItemRow } from './ItemRow';
import { SheetList } from './SheetList';
import { ShiftView } from './ShiftView';
import { useSpendText } from './useSpendText';

function LineRow({ line, review: { proposal, world } }: { line: ReviewLine; review: Review }): ReactElement {
  const dispatch = useAppDispatch();
  const { subject, obstacle, warning } = line;
  const { name, place, stake } = describeLine(line.change, world.objects);
  const amount = useSpendText(proposal, line.change) ?? stake;

  if (obstacle) return <ItemRow name={name} place={place} value="Left out" remark={obstacle} />;
  if (!proposal.unticked) return <ItemRow name={name} place={place} value={amount} remark={warning} />;
  return (
    <CheckRow
      label={name}
      detail={[amount, warning].filter(Boolean).join('. ')}
      checked={!proposal.unticked.includes(subject)}
      onChange={(ticked) => dispatch(lineTicked({ subject, ticked }))}
    />
  );
}

function TickAllButton({ review: { proposal, lines } }: { review: Review }): ReactElement {
  const dispatch = useAppDispatch();
  const allTicked = proposal.unticked?.length === 0;
  const unticked = allTicked ? lines.map(({ subject }) => subject) : [];
  return (
    <Button
      compact
      variant="secondary"
      label={allTicked ? 'Select none' : 'Select all'}
      onPress={() => dispatch(proposalUpdated({ id: proposal.id, unticked }))}
    />
  );
}

/** The confirm sheet for pausing or resuming several objects, or every campaign. */
export function ManyReview({ review }: { review: Review }): ReactElement {
  const { proposal, lines, going, world } = review;
  const orgName = useAppSelector((state) => selectOrg(state, proposal.orgId)?.name ?? '');
  const { icon, title, subject, sentence, shift, warnings, note } = describeMany(
    { ...proposal, lines, going, orgName },
    world,
  );
  useAnnouncement([sentence, ...warnings].join('. '));
  const open = lines.filter(({ obstacle }) => !obstacle);

  return (
    <SheetList
      icon={icon}
      title={title}
      subtitle={subject}
      footer={<ConfirmFooter review={review} />}
      rows={[...open, ...lines.filter(({ obstacle }) => obstacle)]}
      renderRow={(line) => <LineRow line={line} review={review} />}
    >
      <ConfirmNotice review={review} place="body" />
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
      <View accessible role="group" aria-label={sentence}>
        <ShiftView shift={shift} />
      </View>
      <AppText muted variant="detail">
        {note}
      </AppText>
      {proposal.unticked && open.length > 1 && <TickAllButton review={review} />}
    </SheetList>
  );
}
