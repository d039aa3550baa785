import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import RowGroup from '../../../components/RowGroup';
import { useSaveWithRetry } from '../../../components/sheet/useSaveWithRetry';
import { useRepositories, useSettings } from '../../../context/StoreContext';

const OptionRow = ({ option, isSelected, onPress }) => (
  <Pressable
    role="radio"
    aria-label={option.label}
    aria-checked={isSelected}
    accessibilityHint={option.caption}
    onPress={onPress}
    className={`min-h-[60px] flex-row items-center gap-3 px-4 py-2 active:bg-surfaceVariant ${isSelected ? 'bg-accentTint' : 'bg-surface'}`}
  >
    {option.icon && <IconTile icon={option.icon} />}
    <View className="flex-1">
      <AppText
        className={`text-label font-medium ${isSelected ? 'text-accent' : 'text-foreground'}`}
      >
        {option.label}
      </AppText>
      {option.caption && (
        <AppText className="text-caption text-mutedForeground">
          {option.caption}
        </AppText>
      )}
    </View>
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border-[1.5px] ${isSelected ? 'border-accent bg-accent' : 'border-outline'}`}
    >
      {isSelected && <Icon icon={faCheck} color="onAccent" size={13} />}
    </View>
  </Pressable>
);

/** Radio rows that store the chosen option under `settingName` at once. */
const OptionList = ({ settingName, label, options }) => {
  const { settingsRepository } = useRepositories();
  const selectedValue = useSettings()[settingName];
  const saveWithRetry = useSaveWithRetry();

  function selectValue(value) {
    saveWithRetry(() =>
      settingsRepository.updateSettings({ [settingName]: value }),
    );
  }

  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {options.map(option => (
        <OptionRow
          key={option.value}
          option={option}
          isSelected={option.value === selectedValue}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </RowGroup>
  );
};

export default OptionList;
