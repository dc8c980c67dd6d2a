import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Sheet, useToast } from '@/components';
import { SHORT_ID_INPUT_PROPS } from '@/constants/shortIdInputProps';
import { PasteButton } from '@/features/links/PasteButton';
import { useIsOffline } from '@/hooks/useIsOffline';
import { normalizeShortId, parseShortId } from '@/utils/parseShortId';

import { openProfile } from './openProfile';
import { useOfflineScanStore } from './useOfflineScanStore';
import { useProfileOutcome } from './useProfileOutcome';

const PLACEHOLDER = '–––– ––––';

/** Opens the profile of a typed ID. Offline, it saves the ID with the offline scans. */
export function AddByIdSheet({ visible, onClose }) {
  const { t } = useTranslation();
  const getProfileOutcome = useProfileOutcome();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const saveScan = useOfflineScanStore((state) => state.saveScan);
  const shortIdToOpenRef = useRef(null);
  const { control, getValues, handleSubmit, reset, setValue } = useForm({
    defaultValues: { input: '' },
  });

  // The input is kept until it has loaded a profile, so that a typo can be corrected.
  useEffect(() => {
    if (visible && getProfileOutcome(normalizeShortId(getValues('input'))) === 'loaded') reset();
  }, [visible, getProfileOutcome, getValues, reset]);

  function validateInput(input) {
    const { errorCode } = parseShortId(input);
    if (!errorCode) return true;
    return t(`network.addById.errors.${errorCode}`, { length: normalizeShortId(input).length });
  }

  function pasteInput(text) {
    setValue('input', parseShortId(text).shortId ?? text, { shouldValidate: true });
  }

  function submitInput({ input }) {
    const { shortId } = parseShortId(input);
    if (isOffline) {
      saveScan({ shortId, source: 'id' });
      showToast({ message: t('network.offlineScans.saved') });
      reset();
    } else {
      shortIdToOpenRef.current = shortId;
    }
    onClose();
  }

  function openSubmittedProfile() {
    if (shortIdToOpenRef.current) openProfile(shortIdToOpenRef.current, 'id');
    shortIdToOpenRef.current = null;
  }

  const submitForm = () => handleSubmit(submitInput)();

  return (
    <Sheet
      visible={visible}
      title={t('network.addById.title')}
      onClose={onClose}
      onDismiss={openSubmittedProfile}
      footer={
        <Button
          size="large"
          title={isOffline ? t('network.addById.saveForLater') : t('network.addById.openProfile')}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="input"
        validate={validateInput}
        label={t('network.addById.label')}
        hint={isOffline ? t('network.addById.offlineHint') : t('network.addById.hint')}
        placeholder={PLACEHOLDER}
        {...SHORT_ID_INPUT_PROPS}
        autoFocus
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
        accessory={<PasteButton variant="text" size="small" onPaste={pasteInput} />}
      />
    </Sheet>
  );
}
