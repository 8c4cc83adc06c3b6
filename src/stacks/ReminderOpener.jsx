import { useEffect, useRef } from 'react';
import { useStores, useStoreState } from '../context/StoresContext';
import { t } from '../localization/i18n';
import { returnHome } from '../screens/routes';

/** Opens a tapped reminder's routine. The store holds the tap until then. */
export const ReminderOpener = ({ navigation }) => {
  const { reminders, routines, drafts, toast } = useStores();
  const waiting = useStoreState('reminders', state => state.openedRoutineId);
  const taps = useRef(0);

  useEffect(() => {
    const id = waiting && reminders.takeOpened();
    if (!id) return;
    taps.current += 1;
    const top = routines.find(id) && {
      name: 'Detail',
      params: { id, tap: taps.current },
    };
    returnHome(navigation, drafts, { top });
    if (!top) toast.show(t('failures.routineGone'));
  }, [waiting, navigation, reminders, routines, drafts, toast]);

  return null;
};
