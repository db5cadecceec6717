import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useConfirmRequest } from '@/core/feedback/ConfirmProvider';
import { t } from '@/core/i18n/translate';

export function ConfirmHost(): ReactNode {
  const request = useConfirmRequest();
  if (!request) return null;
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive, respond } = request;

  return (
    <Sheet title={title} onClose={() => respond(false)}>
      {message ? <AppText color="muted">{message}</AppText> : null}
      <Column gap="sm">
        <Button label={confirmLabel} tone={isDestructive ? 'danger' : 'info'} onPress={() => respond(true)} />
        <Button label={cancelLabel} variant="outlined" onPress={() => respond(false)} />
      </Column>
    </Sheet>
  );
}
