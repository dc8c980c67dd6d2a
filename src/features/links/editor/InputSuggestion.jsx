import { useTranslation } from 'react-i18next';

import { Button } from '@/components';

import { findUrls } from '../input/findUrls';

function SuggestionButton(buttonProps) {
  return (
    <Button
      variant="tinted"
      size="small"
      className="-mt-1 max-w-full self-start"
      {...buttonProps}
    />
  );
}

/** Offers the likely next step for the editor's input, if there is one. */
export function InputSuggestion({
  input,
  target,
  errorCode,
  suggestedInput,
  onUseInput,
  onUseWebsite,
  onPasteSeveral,
}) {
  const { t } = useTranslation();

  if (errorCode === 'input_required' && suggestedInput) {
    const title = t('links.editor.useHandle', { handle: suggestedInput });
    return <SuggestionButton icon="sparkles" title={title} onPress={onUseInput} />;
  }
  if (errorCode === 'multiple_urls' && onPasteSeveral) {
    const title = t('links.editor.addAll');
    return <SuggestionButton icon="list" title={title} onPress={onPasteSeveral} />;
  }

  // Under a brand, a bare host such as "example.com" is read as a handle.
  const isReadAsHandle = target?.handle || ['invalid_handle', 'url_required'].includes(errorCode);
  const isBareHost = isReadAsHandle && !/[/\s]/.test(input.trim()) && findUrls(input).length === 1;
  if (errorCode !== 'host_mismatch' && !isBareHost) return null;
  return (
    <SuggestionButton
      icon="globe-outline"
      title={t('links.editor.useWebsite')}
      onPress={onUseWebsite}
    />
  );
}
