import { useTranslation } from 'react-i18next';
import { MessageCard } from '../../../components/MessageCard';
import { CreateButtons } from './CreateButtons';

export const EmptyState = () => {
  const { t } = useTranslation();
  return (
    <MessageCard
      icon="announce"
      title={t('home.emptyTitle')}
      text={t('home.emptyText')}
    >
      <CreateButtons />
    </MessageCard>
  );
};
