import { useEffect, type ReactElement } from 'react';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import { onAction } from '@/bootstrap/store.listeners';
import { showToast } from '@/components/feedback/toast';
import { proposeRetry, proposeUndo } from '@/features/changes/application/followUp.thunks';
import { announced } from '@/features/changes/application/news.actions';
import { haptics } from '@/hooks/haptics';
import { useCreationLanding } from '@/screens/create/useCreationLanding';

import { ConfirmSheet } from './ConfirmSheet';

const OFFERS = {
  undo: { label: 'Undo', propose: proposeUndo },
  retry: { label: 'Retry', propose: proposeRetry },
};

/** The change path's part of every screen: the confirm sheet, and the toasts and haptics that follow it. */
export function ChangesHost(): ReactElement {
  const dispatch = useAppDispatch();
  useCreationLanding();

  useEffect(
    () =>
      dispatch(
        onAction(announced.match, ({ payload: { offer, ...message } }) => {
          const action = offer && {
            label: OFFERS[offer.action].label,
            onPress: () => void dispatch(OFFERS[offer.action].propose(offer.batchId)),
          };
          showToast({ ...message, action });
          if (message.tone === 'success' || message.tone === 'error') haptics[message.tone]();
        }),
      ),
    [dispatch],
  );

  return <ConfirmSheet />;
}
