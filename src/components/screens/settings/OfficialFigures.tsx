import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { figuresSchema, figuresText } from '../../../services/forms/figuresForm';
import { t } from '../../../services/i18n';
import { FIGURE_NAMES, type YearFigures } from '../../../services/payroll/model';
import { removeTypedFigures, saveTypedFigures } from '../../../services/store/operations';
import { selectNearestPublished, selectTypedFigures } from '../../../services/store/selectors';
import { LeaveGuard } from '../../navigation/LeaveGuard';
import { useAppDispatch, useAppSelector, useAttempt } from '../../store';
import { Button } from '../../ui/Button';
import { MoneyField } from '../../ui/form/fields';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Section } from '../../ui/Section';
import { useToast } from '../../ui/Toast';

/** The three figures of a year that the content lacks. */
export function OfficialFigures({ year }: { year: number }): ReactElement {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  const typed = useAppSelector((state) => selectTypedFigures(state, year));
  const known = useAppSelector((state) => selectNearestPublished(state, year));
  const form = useSchemaForm(figuresSchema(year, known), { values: figuresText(typed) });

  async function save(figures: YearFigures): Promise<void> {
    await dispatch(saveTypedFigures(figures));
    toast(t('common.saved'));
  }

  async function remove(): Promise<void> {
    if (await attempt(removeTypedFigures(year))) toast(t('settings.figuresRemoved'));
  }

  return (
    <FormProvider {...form.methods}>
      <Section title={t('settings.figures', { year })} hint={t('settings.figuresHint')} padded>
        {FIGURE_NAMES.map((name) => (
          <MoneyField
            key={name}
            name={name}
            label={t(`figures.${name}`)}
            hint={t('settings.figureIn', { year: known.year, amount: known[name] })}
          />
        ))}
        <SubmitButton form={form} label={t('settings.saveFigures')} onSubmit={save} />
        {typed && <Button label={t('settings.removeFigures')} kind="plainDanger" onPress={remove} />}
      </Section>
      <LeaveGuard />
    </FormProvider>
  );
}
