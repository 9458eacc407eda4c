import type { ReactElement } from 'react';
import { APP } from '../../../config/app';
import { t } from '../../../services/i18n';
import { TabScreen } from '../../navigation/frames';
import { useAppNavigation } from '../../navigation/routes';
import { Band } from '../../ui/Band';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

/** The first run. */
export function Welcome(): ReactElement {
  const navigation = useAppNavigation();
  const footer = (
    <>
      <Button label={t('job.add')} icon="plus" onPress={() => navigation.navigate('Profile')} />
      <Button label={t('job.restore')} kind="plain" onPress={() => navigation.navigate('Settings')} />
    </>
  );
  return (
    <TabScreen title={APP.name} footer={footer}>
      <Band padded fills>
        <Text variant="figure" tone="onBrand" role="heading" aria-level={2}>
          {t('job.welcome')}
        </Text>
        <Text tone="onBrandMuted">{t('job.welcomeBody')}</Text>
      </Band>
      <Section>
        <Row icon="dollar-sign" label={t('job.pitchPay')} />
        <Row icon="book-open" label={t('job.pitchLaw')} />
        <Row icon="lock" label={t('job.pitchPrivate')} />
      </Section>
    </TabScreen>
  );
}
