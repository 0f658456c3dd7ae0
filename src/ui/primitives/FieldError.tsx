import { useAnnouncement } from '../useAnnouncement';
import { AppText } from './AppText';

/** The validation message of the adjacent field. Renders nothing without `message`. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <AppText role="alert" variant="captionMedium" color="error">
      {message}
    </AppText>
  );
}
