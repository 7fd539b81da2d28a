import { type ReactElement, useState } from 'react';
import { useLocale } from '../../locales/LocaleProvider';
import { Button } from '../Button';
import { TextField } from '../forms/TextField';
import { Sheet } from '../overlays/Sheet';

interface TypeCodeSheetProps {
  onSubmit: (code: string) => void;
  onClose: () => void;
}

function CodeForm({ onSubmit, onClose }: TypeCodeSheetProps): ReactElement {
  const { getText } = useLocale();
  const [code, setCode] = useState('');

  function submitCode(): void {
    onClose();
    onSubmit(code);
  }

  return (
    <>
      <TextField
        label={getText('scanner.codeLabel')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button label={getText('scanner.useCode')} isDisabled={code.trim() === ''} onPress={submitCode} />
    </>
  );
}

export function TypeCodeSheet(props: TypeCodeSheetProps): ReactElement {
  const { getText } = useLocale();
  return (
    <Sheet title={getText('scanner.typeCode')} onClose={props.onClose}>
      <CodeForm {...props} />
    </Sheet>
  );
}
