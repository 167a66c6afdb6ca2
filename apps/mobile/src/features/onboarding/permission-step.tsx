import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { useAnnouncement } from '../../ui/use-announcement';
import { OnboardingLayout, OnboardingPanel } from './onboarding-layout';
import { NotificationsPicture } from './pictures';

interface PermissionStepProps {
  onAllow: () => Promise<void>;
  onSkip: () => void;
}

/** Explains the system's prompt first, because iOS shows that prompt only once. */
export function PermissionStep({ onAllow, onSkip }: PermissionStepProps): ReactNode {
  const { t } = useTranslation();
  const [isPrompting, setIsPrompting] = useState(false);
  useAnnouncement(t('onboarding.permission.title'));

  function showPrompt(): void {
    setIsPrompting(true);
    void onAllow();
  }

  return (
    <OnboardingLayout
      controls={
        <>
          <Button label={t('onboarding.permission.allow')} isBusy={isPrompting} onPress={showPrompt} />
          <Button label={t('onboarding.permission.skip')} variant="text" onPress={onSkip} />
        </>
      }
    >
      <OnboardingPanel
        artwork={<NotificationsPicture />}
        title={t('onboarding.permission.title')}
        message={t('onboarding.permission.message')}
      />
    </OnboardingLayout>
  );
}
