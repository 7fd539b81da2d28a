import { memo, type ReactElement, useState } from 'react';
import { TextInput } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout/Stack';
import { showToast } from '../../../components/overlays/toast';
import { parseQuantityInput } from '../../../domain/numberInput';
import { useLocale } from '../../../locales/LocaleProvider';
import type { Product } from '../../../services/api/schema';
import { MIN_TOUCH_SIZE, radii } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { fontFamilies } from '../../../theme/typography';
import { useLineEditor } from './useLineEditor';

const MAX_FULL_SIZE_DIGIT_COUNT = 3;

interface QuantityStepperProps {
  draftId: string;
  product: Product;
  qty: number;
}

interface TypedInput {
  text: string;
  /** The quantity before the first keystroke, which comes back if the text is refused. */
  initialQty: number;
}

function resolveTypedQty({ text, initialQty }: TypedInput): number {
  return parseQuantityInput(text).value ?? initialQty;
}

interface StepButtonProps extends Omit<QuantityStepperProps, 'qty'> {
  step: number;
  icon: IconName;
  label: string;
}

const StepButton = memo(function StepButton({
  draftId,
  product,
  step,
  icon,
  label,
}: StepButtonProps): ReactElement {
  const { addQty } = useLineEditor(draftId);
  return <IconButton icon={icon} label={label} onPress={() => addQty(product, step)} />;
});

export function QuantityStepper({ draftId, product, qty }: QuantityStepperProps): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  const { setQty } = useLineEditor(draftId);
  const [lastInput, setLastInput] = useState<TypedInput | null>(null);
  // Typed text is outdated once another control has changed the quantity.
  const input = lastInput && resolveTypedQty(lastInput) === qty ? lastInput : null;
  const text = input?.text ?? String(qty);
  const { name } = product;

  // Each keystroke is applied, so that the typed quantity counts even if the field never loses the focus.
  function handleChangeText(nextText: string): void {
    const nextInput = { text: nextText, initialQty: input?.initialQty ?? qty };
    const { error } = parseQuantityInput(nextText);
    if (error && error !== 'required')
      showToast({ title: getText('ordering.invalidQuantity'), isError: true });
    setLastInput(nextInput);
    setQty(product, resolveTypedQty(nextInput));
  }

  return (
    <Row gap={0} style={styles.stepper}>
      <StepButton
        draftId={draftId}
        product={product}
        icon={qty === 1 ? 'trash-can-outline' : 'minus'}
        label={getText('ordering.decrease', { name })}
        step={-1}
      />
      <TextInput
        aria-label={getText('ordering.quantityOf', { name })}
        value={text}
        onChangeText={handleChangeText}
        onBlur={() => setLastInput(null)}
        keyboardType="number-pad"
        returnKeyType="done"
        inputAccessoryViewButtonLabel={getText('common.done')}
        // Android also selects the text when the input widens, so the fifth digit would replace the first four.
        selectTextOnFocus={input === null}
        maxFontSizeMultiplier={1.15}
        style={[styles.input, text.length > MAX_FULL_SIZE_DIGIT_COUNT && styles.longInput]}
      />
      <StepButton
        draftId={draftId}
        product={product}
        icon="plus"
        label={getText('ordering.increase', { name })}
        step={1}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { borderRadius: radii.pill, backgroundColor: colors.input },
  input: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.bold,
    fontSize: 16,
    textAlign: 'center',
  },
  longInput: { width: 60, fontSize: 14 },
}));
