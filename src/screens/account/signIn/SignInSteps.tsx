import { useState } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '../../../store/hooks';
import { startSession, type Session } from '../../../store/session';
import { CodeStep } from './CodeStep';
import { DisplayNameStep } from './DisplayNameStep';
import { EmailStep } from './EmailStep';
import { useSendCode } from './useSendCode';

export function SignInSteps({ onComplete }: { onComplete: () => void }) {
  const dispatch = useAppDispatch();
  const { sendCode, cooldownSeconds } = useSendCode();
  const [step, setStep] = useState<'email' | 'code' | 'displayName'>('email');
  const [email, setEmail] = useState('');

  async function submitEmail(typedEmail: string) {
    await sendCode(typedEmail);
    setEmail(typedEmail.trim());
    setStep('code');
  }

  function acceptSession(session: Session) {
    dispatch(startSession(session));
    if (session.user.needsDisplayName) setStep('displayName');
    else onComplete();
  }

  return (
    <View className="gap-4 px-4">
      {step === 'email' && <EmailStep initialEmail={email} onSubmit={submitEmail} />}
      {step === 'code' && (
        <CodeStep
          email={email}
          cooldownSeconds={cooldownSeconds}
          onResend={() => sendCode(email)}
          onChangeEmail={() => setStep('email')}
          onVerified={acceptSession}
        />
      )}
      {step === 'displayName' && <DisplayNameStep onSaved={onComplete} />}
    </View>
  );
}
