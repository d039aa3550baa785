import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/Card';
import ScalePressable from '../../../components/ScalePressable';
import Section from '../../../components/Section';
import TagEmoji from '../../../components/TagEmoji';
import { TAG_ICONS } from '../../../constants/tagIcons';

const IconOption = ({ icon, isSelected, onPress }) => {
  const { t } = useTranslation();
  return (
    <View className="w-[16.66%]">
      <ScalePressable
        role="radio"
        label={t(`icons.${icon}`)}
        aria-checked={isSelected}
        onPress={onPress}
        className="p-1 active:opacity-70"
      >
        <View
          className={`aspect-square w-full items-center justify-center rounded-2xl border-2 ${isSelected ? 'border-accent bg-accentTint' : 'border-surfaceVariant bg-surfaceVariant'}`}
        >
          <TagEmoji icon={icon} size={22} />
        </View>
      </ScalePressable>
    </View>
  );
};

const IconPicker = ({ selectedIcon, onChange }) => {
  const { t } = useTranslation();
  return (
    <Section title={t('tagEdit.icon')}>
      <Card
        role="radiogroup"
        aria-label={t('tagEdit.icon')}
        className="flex-row flex-wrap p-2"
      >
        {[...TAG_ICONS.keys()].map(icon => (
          <IconOption
            key={icon}
            icon={icon}
            isSelected={icon === selectedIcon}
            onPress={() => onChange(icon)}
          />
        ))}
      </Card>
    </Section>
  );
};

export default IconPicker;
