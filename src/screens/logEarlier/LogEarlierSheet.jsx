import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ButtonColumn from '../../components/ButtonColumn';
import MonthCalendar from '../../components/calendar/MonthCalendar';
import FieldError from '../../components/FieldError';
import Headline from '../../components/Headline';
import SegmentedControl from '../../components/SegmentedControl';
import { useHistory } from '../../context/StoreContext';
import TimeRow from './components/TimeRow';
import { DAY_CHOICES, useLogEarlierForm } from './useLogEarlierForm';

const LogEarlierSheet = ({ tag, initialDayKey, onConfirm, onCancel }) => {
  const { t } = useTranslation();
  const history = useHistory(tag.id);
  const form = useLogEarlierForm(initialDayKey, onConfirm);

  return (
    <View className="gap-3">
      <Headline title={t('logEarlier.title')} body={tag.name} />
      <View className="rounded-hero bg-surfaceVariant">
        <SegmentedControl
          label={t('logEarlier.day')}
          options={DAY_CHOICES.map(value => ({
            value,
            label: t(`logEarlier.dayChoice.${value}`),
          }))}
          selectedValue={form.dayChoice}
          onChange={form.setDayChoice}
        />
      </View>
      {form.dayChoice === 'otherDay' && (
        <MonthCalendar
          history={history}
          selectedDayKey={form.dayKey}
          maxDayKey={form.todayKey}
          onDayChange={form.setDayKey}
        />
      )}
      <TimeRow dayKey={form.dayKey} time={form.time} onChange={form.setTime} />
      {form.hasFutureError && (
        <FieldError message={t('logEarlier.futureError')} />
      )}
      <ButtonColumn
        actions={[
          { label: t('logEarlier.confirm'), onPress: form.submitForm },
          { label: t('common.cancel'), variant: 'neutral', onPress: onCancel },
        ]}
      />
    </View>
  );
};

export default LogEarlierSheet;
