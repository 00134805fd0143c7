import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { selectReachable } from '@/features/account/application/account.selectors';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import { loadParts } from '@/features/monitoring/application/parts.thunks';
import { FRESH_MS, listPart } from '@/features/monitoring/domain/parts.rules';

import type { Term, TermMarks } from '../domain/term.types';
import { selectTermMarks } from './termMarks.selectors';

/** The lists behind the marks load after what is on screen. All rows share one read of each. */
export function useTermMarks(term: Term): TermMarks {
  const dispatch = useAppDispatch();
  const { orgId } = useActiveOrg();
  const reachable = useAppSelector(selectReachable);
  const { campaignId } = term;

  useEffect(() => {
    const lists = [listPart({ level: 'negative', campaignId }), listPart({ level: 'keyword', campaignId })];
    void dispatch(loadParts(lists, { orgId, lane: 'guess', maxAge: FRESH_MS }));
  }, [dispatch, orgId, campaignId, reachable]);

  return useAppSelector((state) => selectTermMarks(state, orgId, term), shallowEqual);
}
