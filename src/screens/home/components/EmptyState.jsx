import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { MessageCard } from '../../../components/MessageCard';

export const EmptyState = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageCard
      icon="announce"
      title={t('home.emptyTitle')}
      text={t('home.emptyText')}
    >
      <Button
        label={t('home.template')}
        icon="templates"
        onPress={() => navigation.navigate('Templates')}
      />
      <Button
        label={t('home.blank')}
        icon="edit"
        kind="tinted"
        onPress={() => navigation.navigate('Editor')}
      />
    </MessageCard>
  );
};
