import type { ReactElement, ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/layout/AppText';
import { Card } from '@/components/layout/Card';
import { FormScreen } from '@/components/layout/FormScreen';
import { InnerHeader } from '@/components/layout/InnerHeader';
import type { ScreenProps } from '@/navigation/routes.types';

import { CopyableText } from './CopyableText';

const PRIVATE_KEY_COMMAND = 'openssl ecparam -genkey -name prime256v1 -noout -out private-key.pem';
const PUBLIC_KEY_COMMAND = 'openssl ec -in private-key.pem -pubout -out public-key.pem';

export function SetupHelpScreen({ navigation }: ScreenProps<'SetupHelp'>): ReactElement {
  return (
    <FormScreen
      header={
        <InnerHeader
          title="Get your credentials"
          subtitle="Four steps, on a computer"
          onBack={navigation.goBack}
        />
      }
    >
      <Step
        title="1. Invite an API user"
        text="As an account admin, sign in at ads.apple.com and open Account Settings › User Management › Invite Users. Give an Apple Account the role API Account Manager to make changes, or API Account Read Only to look."
      />
      <Step
        title="2. Make a key pair"
        text="Accept the emailed invitation as that user. Apple does not supply a key, so run these two commands in a terminal."
      >
        <CopyableText name="the private key command" text={PRIVATE_KEY_COMMAND} />
        <CopyableText name="the public key command" text={PUBLIC_KEY_COMMAND} />
      </Step>
      <Step
        title="3. Give Apple the public key"
        text="Signed in as the API user, open Account Settings › API. Paste all of public-key.pem, with its BEGIN and END lines, and save."
      />
      <Step
        title="4. Connect"
        text="Apple now shows three lines: clientId, teamId and keyId. Copy them together and paste them into Client ID. Then paste all of private-key.pem into Private key."
      />
      <Notice
        tone="info"
        text="You need Apple Ads Advanced"
        detail="Apple Ads Basic has no API page, and App Store Connect keys do not work here."
      />
    </FormScreen>
  );
}

function Step({
  title,
  text,
  children,
}: {
  title: string;
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      <AppText muted>{text}</AppText>
      {children}
    </Card>
  );
}
