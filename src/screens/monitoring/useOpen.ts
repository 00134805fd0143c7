import { useNavigation } from '@react-navigation/native';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import { headStart } from '@/features/monitoring/application/scope.thunks';
import { scopeBelow, type Line } from '@/features/monitoring/domain/lines.rules';

/** The way to open a row's own screen, if it has one. */
export function useOpen(line: Line): (() => void) | undefined {
  const dispatch = useAppDispatch();
  const { navigate } = useNavigation();
  const scope = scopeBelow(line);
  if (!scope) return undefined;

  const show = (): void => {
    if (scope.of === 'campaign') navigate('CampaignDetail', scope);
    else if (scope.of === 'adGroup') navigate('AdGroupDetail', scope);
    else if (scope.of === 'keyword') navigate('KeywordDetail', scope);
    else if (scope.of === 'terms') navigate('SearchTerms', scope);
    else navigate('SearchTermDetail', scope);
  };
  return () => void dispatch(headStart(scope)).then(show);
}
