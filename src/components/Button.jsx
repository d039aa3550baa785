import AppText from './AppText';
import Icon from './Icon';
import ScalePressable from './ScalePressable';
import { TONES } from './tones';

const VARIANTS = {
  primary: {
    background: 'bg-accent',
    text: 'text-onAccent',
    color: 'onAccent',
  },
  tinted: TONES.accent,
  neutral: {
    background: 'bg-surfaceVariant',
    text: 'text-foreground',
    color: 'foreground',
  },
  destructive: {
    background: 'bg-error',
    text: 'text-onError',
    color: 'onError',
  },
  text: { ...TONES.accent, background: 'bg-transparent' },
};

const SIZES = {
  regular: { container: 'min-h-[50px] px-4', text: 'text-label' },
  compact: { container: 'min-h-11 px-4', text: 'text-body' },
  inline: { container: 'min-h-11 min-w-11 px-1', text: 'text-body' },
};

const Button = ({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  onPress,
}) => {
  const { background, text, color } = VARIANTS[variant];
  return (
    <ScalePressable
      label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-[25px] py-2 active:opacity-80 ${SIZES[size].container} ${background} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {icon && <Icon icon={icon} color={color} />}
      <AppText
        className={`shrink text-center font-bold ${SIZES[size].text} ${text}`}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
};

export default Button;
