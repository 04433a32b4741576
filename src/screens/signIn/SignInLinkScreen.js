import { getLinkingURL } from 'expo-linking';
import { useState } from 'react';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { passOverSignInLink, signInWithLink } from '../../stores/sessionStore';
import { describeSignOut } from '../account/SignOut';
import { WelcomeFrame } from './WelcomeFrame';

/** Only the button uses the link up, so a mail scanner's visit does not. */
export function SignInLinkScreen() {
  const user = useUser();
  const [token] = useState(() => getLinkingURL()?.split('#')[1]);
  const signIn = useAction(() => signInWithLink(token), { showsOwnError: true });
  return (
    <WelcomeFrame>
      <Card title="Finish signing in" hint="Continue only if you asked for this link yourself.">
        {user && (
          <Banner
            tone="warning"
            title={`Already signed in as ${user.email}`}
            message={`A link for another account signs this one out. ${describeSignOut()}`}
          />
        )}
        <ErrorBanner error={signIn.error} />
        {signIn.error?.isRefusal ? (
          !user && <Button label="Get a new link" to="/sign-in" />
        ) : (
          <Button label="Sign in" needsNetwork isBusy={signIn.isBusy} onPress={signIn.run} />
        )}
        {user && <Button kind="secondary" label="Keep this account" onPress={passOverSignInLink} />}
      </Card>
    </WelcomeFrame>
  );
}
