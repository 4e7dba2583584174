import { addDays, formatDate, formatDateWithYear, getDayRange } from '@skipper/geo';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { formatDayAndMonth } from '../../format/date-time';
import { TextField } from '../fields/TextField';
import { createDateFormat } from '../fields/time-formats';
import { useField } from '../fields/use-field';
import { Column, Row } from '../layout/Stack';
import { useIsNarrow } from '../layout/WindowLayout';
import { Button, IconButton } from './Button';

interface DayNavigatorProps {
  readonly isoDate: string;
  readonly todayIsoDate: string;
  readonly onChange: (isoDate: string) => void;
}

function DateForm({ isoDate, todayIsoDate, onChange }: DayNavigatorProps): ReactNode {
  const field = useField(createDateFormat(todayIsoDate), { defaultValue: isoDate, requiredMessage: 'Enter a date.' });
  const submitDate = (): void => (field.value ? onChange(field.value) : field.showError());
  return (
    <Column isFlexible>
      <TextField
        label="Date"
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        field={field}
        onSubmitEditing={submitDate}
      />
      <Row>
        <Button label="Today" isFlexible onPress={() => onChange(todayIsoDate)} />
        <Button variant="primary" size="minimum" label="Show day" isFlexible onPress={submitDate} />
      </Row>
    </Column>
  );
}

/** A screen's footer that steps through days, or takes any typed date. */
export function DayNavigator(props: DayNavigatorProps): ReactNode {
  const { isoDate, todayIsoDate, onChange } = props;
  const [isTyping, setIsTyping] = useState(false);
  const formatDay = isoDate.slice(0, 4) === todayIsoDate.slice(0, 4) ? formatDate : formatDateWithYear;
  const formatToday = useIsNarrow() ? formatDayAndMonth : formatDate;
  const dayMs = getDayRange(isoDate, 'UTC').startMs;
  const text = isoDate === todayIsoDate ? `Today, ${formatToday(dayMs, 'UTC')}` : formatDay(dayMs, 'UTC');

  function handleTypedDate(typedDate: string): void {
    setIsTyping(false);
    onChange(typedDate);
  }

  if (isTyping) return <DateForm {...props} onChange={handleTypedDate} />;
  return (
    <Row gap="xs" align="stretch" isFlexible>
      <IconButton
        variant="secondary"
        icon={ChevronLeft}
        label="Previous day"
        onPress={() => onChange(addDays(isoDate, -1))}
      />
      <Button icon={Calendar} label={`Choose date, ${text}`} text={text} isFlexible onPress={() => setIsTyping(true)} />
      <IconButton
        variant="secondary"
        icon={ChevronRight}
        label="Next day"
        onPress={() => onChange(addDays(isoDate, 1))}
      />
    </Row>
  );
}
