import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useNow } from '../../../context/phoneHooks';
import { useRemindingRoutines } from '../../../context/storeHooks';
import { useStores } from '../../../context/StoresContext';
import { dateToDay } from '../../../rules/localTime';
import { isOnBreak } from '../../../rules/schedule';
import { formatDate } from '../../../rules/wording';
import { useAttempt } from '../../hooks/useAttempt';

export const BreakButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useRemindingRoutines().length === 0) return null;
  return (
    <Button
      label={t('home.takeBreak')}
      icon="holiday"
      kind="card"
      isSmall
      className="mt-1 self-center"
      onPress={() => navigation.navigate('Break')}
    />
  );
};

export const BreakBanner = () => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { endQuiet } = useStores().routines;
  const { clock } = useNow();
  const resting = useRemindingRoutines().filter(each => isOnBreak(each, clock));
  if (resting.length === 0) return null;

  const dates = [...new Set(resting.map(each => each.quietUntil))].sort();
  const end = () => attempt(() => endQuiet(resting.map(({ id }) => id)));
  return (
    <Banner
      tone="accent"
      icon="holiday"
      title={t('banners.break.title', { count: resting.length })}
      text={t(
        dates.length > 1 ? 'banners.break.textFrom' : 'banners.break.text',
        {
          date: formatDate(dateToDay(dates[0])),
        },
      )}
      actions={[{ label: t('banners.break.action'), onPress: end }]}
    />
  );
};
