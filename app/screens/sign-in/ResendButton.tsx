import { SIGN_IN_RESEND_MS } from '@wayhuddle/domain';
import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { useSingleRun } from '../../components/hooks/useSingleRun';
import { showToast } from '../../components/overlays/toasts';
import { showFailure } from '../../data/attempt';
import { requestSignInCode } from '../../data/session';

export function ResendButton({ email, onSent }: { email: string; onSent: () => void }) {
  // Counted from the clock, because timers stand still while the user is in their mail app.
  const [sentAt, setSentAt] = useState(() => Date.now());
  const [now, setNow] = useState(sentAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const secondsLeft = Math.ceil((SIGN_IN_RESEND_MS - Math.max(0, now - sentAt)) / 1000);

  async function sendAgain() {
    await requestSignInCode(email);
    setSentAt(Date.now());
    onSent();
    showToast({ message: 'A new code is on its way' });
  }
  const resend = useSingleRun(() => sendAgain().catch(showFailure));

  return (
    <Button
      variant="quiet"
      label={secondsLeft > 0 ? `Resend in ${secondsLeft} s` : 'Resend'}
      disabled={secondsLeft > 0}
      busy={resend.busy}
      onPress={() => resend.run()}
    />
  );
}
