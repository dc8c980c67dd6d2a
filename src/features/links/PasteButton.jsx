import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { Button, useToast } from '@/components';

/** Passes the clipboard's text to `onPaste`. The clipboard is read only on a press. */
export function PasteButton({ onPaste, ...buttonProps }) {
  const { t } = useTranslation();
  const showToast = useToast();

  async function pasteText() {
    const text = await Clipboard.getStringAsync().catch(() => '');
    if (text.trim()) onPaste(text.trim());
    else showToast({ tone: 'info', message: t('links.editor.clipboardEmpty') });
  }

  return <Button title={t('links.editor.paste')} onPress={pasteText} {...buttonProps} />;
}
