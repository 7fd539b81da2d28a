import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { Column } from '../../../components/layout/Stack';
import { ZONES } from '../../../domain/enums';
import { countCodePoints, MAX_NOTE_LENGTH } from '../../../domain/limits';
import { isZoneAllowed } from '../../../domain/zones';
import { useLocale } from '../../../locales/LocaleProvider';
import type { Zone } from '../../../services/api/schema';
import { updateDraft } from '../../../store/drafts/slice';
import { useAppDispatch } from '../../../store/hooks';
import { describeBlocker } from '../shared/describeBlocker';

interface DeliveryFieldsProps {
  draftId: string;
  zone: Zone;
  allowedZones: readonly Zone[];
  note: string;
}

export const DeliveryFields = memo(function DeliveryFields({
  draftId,
  zone,
  allowedZones,
  note,
}: DeliveryFieldsProps): ReactElement {
  const locale = useLocale();
  const { getText } = locale;
  const dispatch = useAppDispatch();
  const zoneOptions = ZONES.filter((value) => value === zone || isZoneAllowed(value, allowedZones)).map(
    (value) => ({ value, label: getText(`enums.zone.${value}`) }),
  );

  return (
    <Column gap={12} style={styles.fields}>
      <SelectField
        label={getText('ordering.deliveryZone')}
        icon="truck-outline"
        options={zoneOptions}
        value={zone}
        onChange={(value) => dispatch(updateDraft({ draftId, fields: { zone: value } }))}
        error={
          isZoneAllowed(zone, allowedZones)
            ? undefined
            : describeBlocker({ type: 'zoneNotAllowed', zone }, locale)
        }
      />
      <TextField
        label={getText('orders.note')}
        placeholder={getText('ordering.notePlaceholder')}
        multiline
        value={note}
        onChangeText={(text) => dispatch(updateDraft({ draftId, fields: { note: text } }))}
        error={countCodePoints(note) > MAX_NOTE_LENGTH ? getText('validation.noteTooLong') : undefined}
      />
    </Column>
  );
});

const styles = StyleSheet.create({ fields: { paddingVertical: 12 } });
