import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading, Label } from '../../../components/Label';
import { useNow } from '../../../context/phoneHooks';
import { timeAt, today } from '../../../rules/localTime';
import { formatDate } from '../../../rules/wording';

const partOfDay = hour => {
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
};

export const Greeting = () => {
  const { t } = useTranslation();
  const { clock } = useNow();
  return (
    <View className="px-1">
      <Heading size="heading" level={1}>
        {t(`home.greeting.${partOfDay(timeAt(clock, clock.now).hour)}`)}
      </Heading>
      <Label tone="soft">{formatDate(today(clock))}</Label>
    </View>
  );
};
