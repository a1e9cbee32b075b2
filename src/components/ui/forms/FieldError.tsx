import { FieldError as HeroFieldError } from 'heroui-native/field-error';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../useAnnouncement';

/** Shows and speaks `message`. Keep it mounted while the field is valid. */
export function FieldError({ message }: { message: string | undefined }): ReactElement {
  useAnnouncement(message);
  return (
    <HeroFieldError
      isInvalid={Boolean(message)}
      className="shrink px-1"
      textProps={{ role: 'alert' }}
    >
      {message}
    </HeroFieldError>
  );
}
