import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MessageCard } from '../../components/MessageCard';
import { ScreenBody, ScreenFrame } from '../../components/Screen';

/** Stands in for the whole app: after a `crash`, or over `newer` data. */
export const Trouble = ({ kind, onRecover }) => {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScreenBody
        tabIndex={0}
        contentContainerClassName="grow justify-center p-4"
      >
        <MessageCard
          icon="warning"
          level={1}
          title={t(`trouble.${kind}.title`)}
          text={t(`trouble.${kind}.text`)}
        >
          {onRecover && (
            <Button label={t('trouble.crash.action')} onPress={onRecover} />
          )}
        </MessageCard>
      </ScreenBody>
    </ScreenFrame>
  );
};
