import { useState } from 'react';
import { SIGN_IN_CODE_MINUTES } from '../../../common/limits.js';
import { signInCodeSchema, signInRequestSchema } from '../../../common/schemas/accounts.js';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Field, TextField } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import {
  forgetCodeRequest,
  requestCode,
  signInWithCode,
  useSessionStore,
} from '../../stores/sessionStore';
import { CodeInput } from './CodeInput';
import { WelcomeFrame } from './WelcomeFrame';

function EmailStep({ email }) {
  const form = useForm({ schema: signInRequestSchema, defaults: { email }, onSubmit: requestCode });
  return (
    <Card
      title="Sign in or create an account"
      hint="We'll e-mail you a code. There is no password."
    >
      <TextField
        form={form}
        name="email"
        label="E-mail address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Send me a code" />
    </Card>
  );
}

function CodeStep({ email, onChangeAddress }) {
  const form = useForm({
    schema: signInCodeSchema,
    defaults: { email, code: '' },
    onSubmit: signInWithCode,
  });
  const resend = useAction(() => requestCode({ email }).then(() => form.reset()), {
    done: 'A new code is on its way.',
  });
  return (
    <Card
      title="Check your e-mail"
      hint={`We sent a code to ${email}. It works for ${SIGN_IN_CODE_MINUTES} minutes.`}
    >
      <Field form={form} name="code" label="Six-digit code">
        {({ inputProps }) => <CodeInput {...inputProps} onComplete={form.submit} />}
      </Field>
      <SubmitButton form={form} label="Sign in" />
      <Row spread wrap>
        <Button kind="plain" label="Send a new code" isBusy={resend.isBusy} onPress={resend.run} />
        <Button kind="plain" label="Change address" onPress={onChangeAddress} />
      </Row>
    </Card>
  );
}

export function SignInScreen() {
  const codeRequest = useSessionStore((session) => session.codeRequest);
  const [lastEmail, setLastEmail] = useState('');

  function changeAddress() {
    setLastEmail(codeRequest.email);
    forgetCodeRequest();
  }

  return (
    <WelcomeFrame>
      {codeRequest ? (
        <CodeStep email={codeRequest.email} onChangeAddress={changeAddress} />
      ) : (
        <EmailStep email={lastEmail} />
      )}
    </WelcomeFrame>
  );
}
