import { ActivityIndicator, Pressable, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Chevron from './Chevron';
import IconTile from './IconTile';

const ActionRow = ({
  icon,
  label,
  hint,
  value,
  isDestructive = false,
  isDisabled = false,
  isBusy = false,
  onPress,
}) => {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={value}
      aria-busy={isBusy}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-[54px] flex-row items-center gap-3 px-4 py-2.5 active:bg-surfaceVariant ${isDisabled ? 'opacity-40' : ''}`}
    >
      <IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText
            className={`shrink text-label font-medium ${isDestructive ? 'text-error' : 'text-foreground'}`}
          >
            {label}
          </AppText>
          {value && (
            <AppText className="shrink text-body text-mutedForeground">
              {value}
            </AppText>
          )}
        </View>
        {hint && (
          <AppText className="text-caption text-mutedForeground">
            {hint}
          </AppText>
        )}
      </View>
      {isBusy && <ActivityIndicator color={colors.accent} />}
      {!isBusy && !isDestructive && (
        <Chevron direction="forward" color="mutedForeground" size={13} />
      )}
    </Pressable>
  );
};

export default ActionRow;
