import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { useLocale } from '../../locales/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../session/pinRecord';
import { PinPad } from './PinPad';

interface NewPinFormProps {
  title: string;
  /** If it rejects, the form says that the PIN was not saved and starts again. */
  onSubmit: (pin: string) => Promise<void>;
}

/** Asks for a PIN, and then for the same one again. */
export function NewPinForm({ title, onSubmit }: NewPinFormProps): ReactElement {
  const { getText } = useLocale();
  const { haptics } = useServices();
  const [pin, setPin] = useState('');
  /** Null during the first step. */
  const [repeatedPin, setRepeatedPin] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  function resetForm(nextError?: string): void {
    setPin('');
    setRepeatedPin(null);
    setError(nextError);
    if (nextError) haptics.playFeedback('error');
  }

  function handlePinChange(nextPin: string): void {
    setPin(nextPin.slice(0, MAX_PIN_LENGTH));
    setError(undefined);
  }

  function handleRepeatedPinChange(nextPin: string): void {
    const isSubmitting = repeatedPin === pin;
    if (isSubmitting) return;
    setRepeatedPin(nextPin);
    if (nextPin === pin) onSubmit(pin).catch(() => resetForm(getText('lock.saveFailed')));
    else if (nextPin.length === pin.length) resetForm(getText('lock.mismatch'));
  }

  if (repeatedPin !== null) {
    return (
      <PinPad
        title={getText('lock.repeatPin')}
        hint={getText('lock.repeatHint')}
        pin={repeatedPin}
        dotCount={pin.length}
        onChange={handleRepeatedPinChange}
        footer={<Button variant="text" label={getText('lock.startAgain')} onPress={resetForm} />}
      />
    );
  }
  return (
    <PinPad
      title={title}
      hint={getText('lock.chooseHint', { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH })}
      error={error}
      pin={pin}
      dotCount={Math.max(pin.length, MIN_PIN_LENGTH)}
      onChange={handlePinChange}
      footer={
        <Button
          label={getText('lock.continue')}
          isDisabled={pin.length < MIN_PIN_LENGTH}
          onPress={() => setRepeatedPin('')}
        />
      }
    />
  );
}
