import type { ReactElement } from 'react';
import { formatPercentage } from '../../../services/format';
import { strings, t } from '../../../services/i18n';
import type { WithholdingView } from '../../../services/store/results';
import { Band, Hero } from '../../ui/Hero';
import { LineRow } from '../../ui/LineRow';
import { NoticeChip } from '../../ui/NoticeChip';
import { Section } from '../../ui/Section';
import { Notices } from '../shared/Notices';

export function WithholdingResult({ result }: { result: WithholdingView }): ReactElement {
  if (!result) return <NoticeChip text={t('withholding.incomplete')} />;
  const { pct, lines, notices } = result;
  return (
    <>
      <Band>
        <Hero
          line={lines.pct}
          figure={formatPercentage(pct, strings().locale)}
          caption={t('withholding.caption')}
        />
      </Band>
      <Notices notices={notices} />
      <Section>
        <LineRow line={lines.averageBase} />
        <LineRow line={lines.taxableBase} />
        <LineRow line={lines.withholding} label={t('withholding.thisMonth')} isTotal />
      </Section>
    </>
  );
}
