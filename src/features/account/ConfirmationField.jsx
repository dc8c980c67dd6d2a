import { useTranslation } from 'react-i18next';

import { Icon, TextField } from '@/components';
import { SHORT_ID_INPUT_PROPS } from '@/constants/shortIdInputProps';
import { formatShortId } from '@/utils/formatShortId';
import { normalizeShortId, SHORT_ID_LENGTH } from '@/utils/parseShortId';

/** The field in which the user types `expectedShortId`. A mismatch shows once the ID is complete. */
export function ConfirmationField({ expectedShortId, value, onChangeText }) {
  const { t } = useTranslation();
  const typedShortId = normalizeShortId(value);
  const isMatch = typedShortId === expectedShortId;
  const isMismatch = !isMatch && typedShortId.length >= SHORT_ID_LENGTH;

  return (
    <TextField
      {...SHORT_ID_INPUT_PROPS}
      label={t('account.deletion.confirmLabel', { shortId: formatShortId(expectedShortId) })}
      value={value}
      onChangeText={onChangeText}
      error={isMismatch ? t('errors.short_id_mismatch') : undefined}
      accessory={isMatch && <Icon name="checkmark-circle" tone="success" size={22} />}
      returnKeyType="done"
    />
  );
}
