import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row, RowGroup } from '../../../components/Row';
import { useNow } from '../../../context/phoneHooks';
import { useStores } from '../../../context/StoresContext';
import { dateToDay } from '../../../rules/localTime';
import {
  nextOccurrence,
  nextQuietOccurrence,
  pendingSnooze,
} from '../../../rules/schedule';
import { describeInstant, formatDate } from '../../../rules/wording';
import { useAttempt } from '../../hooks/useAttempt';

/** The next reminder, and the small ways of moving it. */
export const ReminderRows = ({ routine, status }) => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { routines } = useStores();
  const now = useNow();
  const { clock } = now;
  const { id } = routine;

  if (status === 'paused') {
    return (
      <RowGroup>
        <Row icon="bellOff" title={t('detail.noReminders')} />
      </RowGroup>
    );
  }

  const onBreak = status === 'break';
  const skipped = !onBreak && nextQuietOccurrence(routine, clock);
  const snoozeAt = pendingSnooze(routine, clock);
  const button = (label, action) => (
    <Button
      isSmall
      kind="tinted"
      label={t(label)}
      onPress={() => attempt(action)}
    />
  );
  const endQuiet = () => routines.endQuiet([id]);

  return (
    <RowGroup>
      <Row
        icon="bell"
        title={t('detail.nextReminder')}
        detail={describeInstant(nextOccurrence(routine, clock).at, now)}
      />
      {onBreak && (
        <Row
          icon="holiday"
          title={t('detail.breakUntil', {
            date: formatDate(dateToDay(routine.quietUntil)),
          })}
          action={button('banners.break.action', endQuiet)}
        />
      )}
      {skipped && (
        <Row
          icon="skip"
          title={t('detail.skipping')}
          detail={describeInstant(skipped.at, now)}
          action={button('common.undo', endQuiet)}
        />
      )}
      {!onBreak && !skipped && (
        <Row
          icon="skip"
          title={t('detail.skipNext')}
          onPress={() => attempt(() => routines.skipNext(id))}
        />
      )}
      {snoozeAt ? (
        <Row
          icon="snooze"
          title={t('detail.snoozed')}
          detail={describeInstant(snoozeAt, now)}
          action={button('common.cancel', () => routines.cancelSnooze(id))}
        />
      ) : (
        <Row
          icon="snooze"
          title={t('detail.snooze')}
          onPress={() => attempt(() => routines.snooze(id))}
        />
      )}
    </RowGroup>
  );
};
