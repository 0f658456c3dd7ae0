import { useAnnouncement } from '../useAnnouncement';
import { AppText } from './AppText';

interface FieldErrorProps {
  message: string | undefined;
  align?: 'start' | 'center';
}

/** The validation message of the adjacent field. Renders nothing without `message`. */
export function FieldError({ message, align }: FieldErrorProps) {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <AppText role="alert" variant="captionMedium" color="error" align={align}>
      {message}
    </AppText>
  );
}
