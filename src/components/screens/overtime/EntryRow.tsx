import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { LAW } from '../../../config/law';
import { SPACE } from '../../../config/theme';
import { capitalised, formatMoney, formatWeekday } from '../../../services/format';
import { strings, t } from '../../../services/i18n';
import type { Entry } from '../../../services/persistence/records';
import type { OvertimeItem } from '../../../services/store/results';
import { Row } from '../../ui/Row';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { Text } from '../../ui/Text';

type Props = OvertimeItem & { onEdit: (entry: Entry) => void; onDelete: (entry: Entry) => Promise<unknown> };

/** A save makes the month's rows anew, but changes few of them. */
const isSameRow = ({ flags: before, ...a }: Props, { flags: after, ...b }: Props): boolean =>
  shallowEqual(a, b) && shallowEqual(before, after);

export const EntryRow = memo(function EntryRow({
  entry,
  value,
  flags,
  startsDay,
  onEdit,
  onDelete,
}: Props): ReactElement {
  const hours = t('common.hours', { hours: entry.hours });
  return (
    <>
      {startsDay && (
        <Text variant="label" tone="muted" role="heading" aria-level={2} style={styles.day}>
          {capitalised(formatWeekday(entry.date, strings().locale))}
        </Text>
      )}
      <SwipeToDelete onDelete={() => onDelete(entry)}>
        <Row
          testID="entry"
          label={strings().hourTypes[entry.type]}
          hint={entry.note ? `${hours} · ${entry.note}` : hours}
          value={formatMoney(value)}
          end="chevron-right"
          onPress={() => onEdit(entry)}
        >
          {flags.map((flag) => (
            <Text key={flag} variant="small" tone="error">
              {t(`overtime.${flag}`, LAW.overtimeCap)}
            </Text>
          ))}
        </Row>
      </SwipeToDelete>
    </>
  );
}, isSameRow);

const styles = StyleSheet.create({
  day: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
