import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';

const FieldError = ({ message }) => {
  useAnnouncement(message);
  return (
    <AppText role="alert" className="px-1 text-caption font-medium text-error">
      {message}
    </AppText>
  );
};

export default FieldError;
