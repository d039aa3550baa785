import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import MonthCalendar from '../../components/calendar/MonthCalendar';
import Card from '../../components/Card';
import HistoryList from '../../components/history/HistoryList';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { withRouteTag } from '../../components/withRouteTag';
import { useCurrentTimeMs } from '../../context/CurrentTimeContext';
import { useHistory } from '../../context/StoreContext';
import { getDayEntries, getDayKey } from '../../domain/localCalendar';
import LogEarlierButton from '../logEarlier/LogEarlierButton';
import DayTitle from './components/DayTitle';
import ShadeLegend from './components/ShadeLegend';
import StatisticsCards from './components/StatisticsCards';

const CalendarScreen = ({ tag }) => {
  const { t } = useTranslation();
  const history = useHistory(tag.id);
  const nowMs = useCurrentTimeMs();
  const [dayKey, setDayKey] = useState(() => getDayKey(nowMs));
  const dayEntries = useMemo(
    () => getDayEntries(history, dayKey),
    [history, dayKey],
  );
  // An entry dated in the future must stay reachable, so it can be deleted.
  const latestMs = Math.max(
    nowMs,
    tag.lastTapAt ? Date.parse(tag.lastTapAt) : 0,
  );

  return (
    <Screen>
      <ScreenHeader title={tag.name} />
      <HistoryList
        tapEntries={dayEntries}
        header={
          <View className="gap-2.5">
            <StatisticsCards history={history} />
            <Card className="gap-2 px-2 pb-4 pt-2">
              <MonthCalendar
                history={history}
                selectedDayKey={dayKey}
                maxDayKey={getDayKey(latestMs)}
                onDayChange={setDayKey}
              />
              <ShadeLegend />
            </Card>
            <DayTitle dayKey={dayKey} entryCount={dayEntries.length} />
          </View>
        }
        emptyState={
          <Card className="min-h-16 justify-center p-4">
            <AppText className="text-center text-body text-mutedForeground">
              {t('calendar.emptyDay')}
            </AppText>
          </Card>
        }
        footer={
          <View className="pb-12 pt-2.5">
            <LogEarlierButton tag={tag} dayKey={dayKey} />
          </View>
        }
      />
    </Screen>
  );
};

export default withRouteTag(CalendarScreen);
