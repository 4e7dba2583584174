import { emailSchema, signInCodeSchema } from '@skipper/api';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/controls/Button';
import { createSchemaFormat } from '../../ui/fields/text-formats';
import { TextField } from '../../ui/fields/TextField';
import { readFieldValues, useField } from '../../ui/fields/use-field';
import { Text } from '../../ui/text/Text';

const EMAIL_MESSAGE = 'Enter one e-mail address.';
const CODE_MESSAGE = 'Enter the 6 digits from the e-mail.';
const EMAIL_FORMAT = createSchemaFormat(emailSchema, EMAIL_MESSAGE);
const CODE_FORMAT = createSchemaFormat(signInCodeSchema, CODE_MESSAGE);

export function SignInScreen(): ReactNode {
  const { account, platform } = useServices();
  const navigation = useAppNavigation();
  const { runAction, isRunning, errorMessage } = useAction();
  const emailField = useField(EMAIL_FORMAT, { requiredMessage: EMAIL_MESSAGE });
  const codeField = useField(CODE_FORMAT, { requiredMessage: CODE_MESSAGE });
  const [recipient, setRecipient] = useState<string>();
  const isCodeSent = recipient === emailField.value;

  async function sendCode(): Promise<void> {
    const email = readFieldValues({ emailField }).emailField ?? '';
    await platform.authClient.requestSignInCode(email);
    codeField.resetField();
    setRecipient(email);
  }

  async function verifyCode(): Promise<void> {
    await account.verifySignInCode(recipient ?? '', readFieldValues({ codeField }).codeField ?? '');
    navigation.goBack();
  }

  return (
    <Screen
      title="Sign in"
      errorMessage={errorMessage}
      footer={
        <Button
          variant="primary"
          label={isCodeSent ? 'Sign in' : 'Send code'}
          isFlexible
          isDisabled={isRunning}
          onPress={() => runAction(isCodeSent ? verifyCode : sendCode)}
        />
      }
    >
      <Text>
        Sign in to have Premium on your other phones. There is no password, and your logbook stays on this phone.
      </Text>
      <TextField
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        field={emailField}
      />
      {isCodeSent && (
        <>
          <TextField
            label="Code"
            hint={`Sent to ${recipient}. It is valid for 10 minutes.`}
            inputMode="numeric"
            autoComplete="one-time-code"
            field={codeField}
          />
          <Button label="Send a new code" onPress={() => runAction(sendCode)} />
        </>
      )}
    </Screen>
  );
}
