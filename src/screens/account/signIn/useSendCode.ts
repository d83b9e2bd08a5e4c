import { useEffect, useState } from 'react';
import { useRequestCodeMutation } from '../../../api/account';
import { toRequestError } from '../../../api/requestError';
import { useLanguage } from '../../../store/hooks';

/** Requests a code, and counts down to the moment when the server sends another. */
export function useSendCode() {
  const language = useLanguage();
  const [requestCode] = useRequestCodeMutation();
  const [resendTime, setResendTime] = useState(0);
  const [cooldownSeconds, setCooldownSeconds] = useState(0);

  // Timers pause while the user is in the mail app, so each tick reads the clock.
  useEffect(() => {
    const updateCooldown = () =>
      setCooldownSeconds(Math.max(0, Math.ceil((resendTime - Date.now()) / 1000)));
    updateCooldown();
    const timer = setInterval(updateCooldown, 1000);
    return () => clearInterval(timer);
  }, [resendTime]);

  async function sendCode(email: string) {
    const { data, error } = await requestCode({ email, language });
    // During the cooldown the previous code is still valid, so the user can enter it.
    const refusal = error && toRequestError(error);
    if (refusal && refusal.code !== 'code_cooldown') throw refusal;
    const seconds = data?.resendAfterSeconds ?? refusal?.retryAfterSeconds ?? 0;
    setResendTime(Date.now() + seconds * 1000);
  }

  return { sendCode, cooldownSeconds };
}
