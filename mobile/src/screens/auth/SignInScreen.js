import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors.js';
import { Banner } from '../../components/Banner.js';
import { BrandCard } from '../../components/BrandCard.js';
import { Card } from '../../components/Card.js';
import { Screen, ScrollBody } from '../../components/Screen.js';
import { useWaitingLink } from '../../navigation/appLinks.js';
import { useSession } from '../../session/context.js';
import { makeStyles } from '../../theme/index.js';
import { CompanyForm, CompanyRow } from './Company.js';
import { SecondStepForm } from './SecondStepForm.js';
import { SignInMethods } from './SignInMethods.js';
import { useSignIn } from './useSignIn.js';

function WhyHere() {
  const { t } = useTranslation();
  const reason = useSession((state) => state.reason);
  const link = useWaitingLink();
  if (reason) return <Banner icon="information-outline" message={describeError(t, { code: reason })} />;
  return link && <Banner kind="info" icon="link-variant" message={t('auth.linkWaiting')} />;
}

function Steps() {
  const signIn = useSignIn();
  const [company, setCompany] = useState(null);
  if (!company) return <CompanyForm signIn={signIn} onFound={setCompany} />;
  if (signIn.secondStep) return <SecondStepForm signIn={signIn} onLeave={signIn.leaveSecondStep} />;
  return (
    <>
      <CompanyRow company={company} onChange={() => setCompany(null)} />
      <SignInMethods signIn={signIn} company={company} />
    </>
  );
}

export function SignInScreen() {
  const styles = useStyles();
  return (
    <Screen>
      <ScrollBody>
        <BrandCard style={styles.brand} />
        <WhyHere />
        <Card padded style={styles.card}>
          <Steps />
        </Card>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  brand: { marginTop: space.gutter },
  card: { padding: space.sheet - space.card },
}));
