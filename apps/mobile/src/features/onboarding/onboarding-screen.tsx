import { type ReactNode, useState } from 'react';

import { useNotificationPermission } from '../account/use-notification-permission';
import { IntroductionStep } from './introduction-step';
import { PermissionStep } from './permission-step';

export function OnboardingScreen({ onComplete }: { onComplete: () => void }): ReactNode {
  const { permission, requestPermission } = useNotificationPermission();
  const [step, setStep] = useState<'introduction' | 'permission'>('introduction');

  if (step === 'permission') {
    return <PermissionStep onAllow={() => requestPermission().then(onComplete)} onSkip={onComplete} />;
  }
  // The system shows no prompt once the permission is decided, as it always is before Android 13.
  const isPermissionDecided = permission === 'granted' || permission === 'denied';
  return <IntroductionStep onFinish={isPermissionDecided ? onComplete : () => setStep('permission')} />;
}
