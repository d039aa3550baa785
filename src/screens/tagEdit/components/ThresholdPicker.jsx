import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Section from '../../../components/Section';
import SegmentedControl from '../../../components/SegmentedControl';
import { THRESHOLD_HOURS_OPTIONS } from '../../../constants/thresholds';
import { formatThreshold } from '../../../localization/describeTag';

const ThresholdPicker = ({ thresholdHours, onChange }) => {
  const { t } = useTranslation();
  const options = THRESHOLD_HOURS_OPTIONS.map(value => ({
    value,
    label: formatThreshold(t, value, 'short'),
    accessibilityLabel: formatThreshold(t, value, 'long'),
  }));
  return (
    <Section title={t('tagEdit.threshold')}>
      <Card isHero>
        <SegmentedControl
          label={t('tagEdit.threshold')}
          options={options}
          selectedValue={thresholdHours}
          onChange={onChange}
        />
      </Card>
    </Section>
  );
};

export default ThresholdPicker;
