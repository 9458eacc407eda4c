import type { ReactElement } from 'react';
import { LAW } from '../../../config/law';
import { t } from '../../../services/i18n';
import type { Notice } from '../../../services/payroll/notices';
import type { Verdict } from '../../../services/payroll/unemployment';
import { LineRow } from '../../ui/LineRow';
import { Row } from '../../ui/Row';
import { Footnote, Section } from '../../ui/Section';
import { Notices } from '../shared/Notices';

type Props = { verdict: Verdict; salaryLimit: number; notices: Notice[] };

/** What the verdict rests on: every unmet condition, or the benefits. */
export function VerdictView({ verdict, salaryLimit, notices }: Props): ReactElement {
  if (!verdict.eligible) {
    return (
      <Section title={t('unemployment.missing')}>
        {verdict.reasons.map((reason) => (
          <Row key={reason} icon="x" iconTone="error" label={t(`unmetConditions.${reason}`)} />
        ))}
      </Section>
    );
  }
  const { cash } = verdict;
  return (
    <>
      <Section title={t('unemployment.youGet')}>
        <Row icon="heart" label={t('unemployment.benefits', { months: LAW.unemployment.coverMonths })} />
        {cash?.payments.map((payment, index) => (
          <LineRow key={index} line={payment} label={t('unemployment.payment', { number: index + 1 })} />
        ))}
        {cash ? (
          <LineRow line={cash.total} isTotal />
        ) : (
          <Row icon="info" label={t('unemployment.noCash', { limit: salaryLimit })} />
        )}
        <Notices notices={notices} />
      </Section>
      <Footnote>{t('unemployment.whoDecides')}</Footnote>
    </>
  );
}
