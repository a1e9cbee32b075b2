import type { ReactElement } from 'react';
import { AppText } from '../AppText';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <AppText variant="detail" color="danger" role="alert" aria-live="polite" className="px-1">
      {message}
    </AppText>
  );
}
