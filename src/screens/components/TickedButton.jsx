import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Label';

/** The main button under a list of ticks. With none ticked, it says why it is off. */
export const TickedButton = ({ count, ...button }) => {
  const { t } = useTranslation();
  return (
    <>
      {count === 0 && (
        <Hint className="text-center">{t('set.noneTicked')}</Hint>
      )}
      <Button disabled={count === 0} {...button} />
    </>
  );
};
