import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, type ScrollView } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { FormScreen } from '@/components/layout/FormScreen';
import { StepSlide } from '@/components/layout/StepSlide';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import { catalogApi, ofApp } from '@/features/wizard/application/catalog.api';
import { draftEdited } from '@/features/wizard/application/wizard.reducer';
import { selectDraft, selectDraftCheck, selectSetting } from '@/features/wizard/application/wizard.selectors';
import { advance } from '@/features/wizard/application/wizard.thunks';
import { problemSummary, stepBeside } from '@/features/wizard/domain/draft.rules';
import { STEPS, type Draft, type WizardStep } from '@/features/wizard/domain/wizard.types';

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

/** While there is an earlier step, Android's back button leads to it. */
function useHardwareBack(goBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!goBack || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack();
        return true;
      });
      return () => subscription.remove();
    }, [goBack]),
  );
}

export function Wizard(): ReactElement {
  const dispatch = useAppDispatch();
  const org = useActiveOrg();
  const { orgId } = org;
  const draft = useAppSelector((state) => selectDraft(state, orgId));
  const setting = useAppSelector((state) => selectSetting(state, org));
  const check = useAppSelector((state) => selectDraftCheck(state, org));
  const [stoppedAt, setStoppedAt] = useState<WizardStep>();
  const scroller = useRef<ScrollView>(null);

  // Read as soon as the app is chosen, so that no later step waits.
  catalogApi.useEligibleCountriesQuery(ofApp(orgId, draft));
  catalogApi.useProductPagesQuery(ofApp(orgId, draft));

  const { step } = draft;
  const { title, lead, Body } = PAGES[step];
  const problems = stoppedAt === step ? check.problems[step] : {};
  const edit = (edits: Partial<Draft>): void => void dispatch(draftEdited({ orgId, edits }));
  const goBack = step === 'app' ? undefined : () => edit({ step: stepBeside(step, -1) });

  function goOn(): void {
    Keyboard.dismiss();
    setStoppedAt(dispatch(advance(org)));
  }

  useHardwareBack(goBack);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  return (
    <FormScreen
      aboveDock
      scrollRef={scroller}
      footer={
        <WizardFooter
          last={step === 'review'}
          problem={problemSummary(problems)}
          onBack={goBack}
          onNext={goOn}
        />
      }
    >
      <WizardProgress orgId={orgId} step={step} begun={draft.app !== null} />
      <StepSlide step={STEPS.indexOf(step)}>
        <StepHeading title={title} lead={lead} />
        <Body org={org} draft={draft} setting={setting} check={check} problems={problems} edit={edit} />
      </StepSlide>
    </FormScreen>
  );
}
