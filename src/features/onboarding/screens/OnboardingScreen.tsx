import { useState } from 'react';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useBackHandler } from '../../../shared/hooks/useBackHandler';
import { BackgroundStep } from '../components/BackgroundStep';
import { ForegroundStep } from '../components/ForegroundStep';
import { UnitsStep } from '../components/UnitsStep';
import { WelcomeStep } from '../components/WelcomeStep';

type Step = 'welcome' | 'foreground' | 'background' | 'units';

export function OnboardingScreen() {
  const { location } = useRuntime().stores;
  const [step, setStep] = useState<Step>('welcome');
  // Neither platform grants background location without foreground location.
  const hasForegroundAccess = (): boolean => location.getState().permission === 'granted';

  function goBack(): void {
    if (step === 'units') {
      setStep(hasForegroundAccess() ? 'background' : 'foreground');
    } else {
      setStep(step === 'background' ? 'foreground' : 'welcome');
    }
  }
  useBackHandler(step !== 'welcome', goBack);

  switch (step) {
    case 'welcome':
      return <WelcomeStep onNext={() => setStep('foreground')} />;
    case 'foreground':
      return (
        <ForegroundStep
          onBack={goBack}
          onNext={() => setStep(hasForegroundAccess() ? 'background' : 'units')}
        />
      );
    case 'background':
      return <BackgroundStep onBack={goBack} onNext={() => setStep('units')} />;
    case 'units':
      return <UnitsStep onBack={goBack} />;
  }
}
