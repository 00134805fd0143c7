import { useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { FormScreen } from '@/components/layout/FormScreen';
import { StepSlide } from '@/components/layout/StepSlide';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import { catalogApi, ofApp } from '@/features/wizard/application/catalog.api';
import { draftEdited } from '@/features/wizard/application/wizard.reducer';
import {
  selectDraft,
  selectDraftCheck,
  selectRemainder,
  selectSetting,
} from '@/features/wizard/application/wizard.selectors';
import { advance } from '@/features/wizard/application/wizard.thunks';
import { problemSummary, stepBeside } from '@/features/wizard/domain/draft.rules';
import { stepRange } from '@/features/wizard/domain/remainder.rules';
import { STEPS, type Draft, type WizardStep } from '@/features/wizard/domain/wizard.types';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { space } from '@/theme/scales';

import { AdGroupStep } from './AdGroupStep';
import { AppStep } from './AppStep';
import { BudgetStep } from './BudgetStep';
import { CountriesStep } from './CountriesStep';
import { CreativeStep } from './CreativeStep';
import { KeywordsStep } from './KeywordsStep';
import { ReviewStep } from './ReviewStep';
import { StepHeading } from './StepHeading';
import type { StepProps } from './stepProps';
import { WizardFooter } from './WizardFooter';
import { WizardProgress } from './WizardProgress';

const PAGES: Record<WizardStep, { title: string; lead: string; Body: ComponentType<StepProps> }> = {
  app: { title: 'App', lead: 'Choose the app to promote.', Body: AppStep },
  countries: { title: 'Countries', lead: 'Choose where the ads appear.', Body: CountriesStep },
  budget: { title: 'Budget and strategy', lead: 'Set what to spend, and how to bid.', Body: BudgetStep },
  adGroup: { title: 'Ad group', lead: 'Set up the campaign’s first ad group.', Body: AdGroupStep },
  keywords: { title: 'Keywords', lead: 'Enter the searches that your ad should match.', Body: KeywordsStep },
  creative: { title: 'Creative', lead: 'Choose the product page that the ad shows.', Body: CreativeStep },
  review: { title: 'Review', lead: 'Nothing is created until you confirm.', Body: ReviewStep },
};

export function Wizard(): ReactElement {
  const dispatch = useAppDispatch();
  const org = useActiveOrg();
  const { orgId } = org;
  const draft = useAppSelector((state) => selectDraft(state, orgId));
  const setting = useAppSelector((state) => selectSetting(state, org));
  const check = useAppSelector((state) => selectDraftCheck(state, org));
  const remainder = useAppSelector((state) => selectRemainder(state, orgId));
  const [attempt, setAttempt] = useState<{ stoppedAt?: WizardStep }>({});
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const fault = useRef<View>(null);

  // Read as soon as the app is chosen, so that no later step waits.
  catalogApi.useEligibleCountriesQuery(ofApp(orgId, draft));
  catalogApi.useProductPagesQuery(ofApp(orgId, draft));

  const { step } = draft;
  const { title, lead, Body } = PAGES[step];
  const problems = attempt.stoppedAt === step ? check.problems[step] : {};
  const edit = (edits: Partial<Draft>): void => void dispatch(draftEdited({ orgId, edits }));
  const { first, last } = stepRange(remainder);
  // An unfinished campaign shows what exists of it in Review's place.
  const previous = step === first ? 'review' : stepBeside(step, -1);
  const goBack = step === 'app' ? undefined : () => edit({ step: previous });
  const submitLabel = remainder ? 'Finish' : 'Create campaign';

  function goOn(): void {
    Keyboard.dismiss();
    setAttempt({ stoppedAt: dispatch(advance(org)) });
  }

  useHardwareBack(goBack);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step]);
  useEffect(() => {
    if (!attempt.stoppedAt || !page.current) return;
    fault.current?.measureLayout(page.current, (_x, y) => scroller.current?.scrollTo({ y, animated: false }));
  }, [attempt]);

  return (
    <FormScreen
      aboveDock
      scrollRef={scroller}
      footer={
        <WizardFooter
          submitLabel={step === last ? submitLabel : undefined}
          problem={problemSummary(problems)}
          onBack={goBack}
          onNext={goOn}
        />
      }
    >
      <View ref={page} collapsable={false} style={styles.page}>
        <WizardProgress orgId={orgId} step={step} begun={draft.app !== null && !remainder} />
        <StepSlide step={STEPS.indexOf(step)}>
          <StepHeading title={title} lead={lead} />
          <Body
            org={org}
            draft={draft}
            setting={setting}
            check={check}
            remainder={remainder}
            faultRef={fault}
            problems={problems}
            edit={edit}
          />
        </StepSlide>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, gap: space.md } });
