import { getLinkingURL } from 'expo-linking';
import { useState } from 'react';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useAction } from '../../hooks/useAction';
import { signInWithLink } from '../../stores/sessionStore';
import { WelcomeFrame } from './WelcomeFrame';

/** Only the button uses the link up, so a mail scanner's visit does not. */
export default function SignInLinkScreen() {
  const [token] = useState(() => getLinkingURL()?.split('#')[1]);
  const signIn = useAction(() => signInWithLink(token), { showsOwnError: true });
  return (
    <WelcomeFrame>
      <Card title="Finish signing in" hint="Continue only if you asked for this link yourself.">
        <ErrorBanner error={signIn.error} />
        {signIn.error?.isRefusal ? (
          <Button label="Get a new link" to="/sign-in" />
        ) : (
          <Button label="Sign in" needsNetwork isBusy={signIn.isBusy} onPress={signIn.run} />
        )}
      </Card>
    </WelcomeFrame>
  );
}
