import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useLocale } from '../context/LocaleContext';
import Icon from './Icon';

/** `direction` is 'back' or 'forward' in reading order. */
const Chevron = ({ direction, color, size = 14 }) => {
  const leftDirection = useLocale().isRtl ? 'forward' : 'back';
  const icon = direction === leftDirection ? faChevronLeft : faChevronRight;
  return <Icon icon={icon} color={color} size={size} />;
};

export default Chevron;
