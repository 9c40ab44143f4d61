import { format, parse } from 'date-fns';
import { useState, type FormEvent, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { DatePickerProps } from '../../../../src/platform/types';

const inputFormats = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DatePicker({
  mode,
  value,
  maximumDate,
  title,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const inputFormat = inputFormats[mode];
  const [text, setText] = useState(format(value, inputFormat));

  function formatLimit(limit: Date | undefined): string | undefined {
    return limit && mode === 'date' ? format(limit, inputFormat) : undefined;
  }

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    const pickedDate = parse(text, inputFormat, value);
    if (mode === 'date') {
      // The system pickers keep the time of day.
      pickedDate.setHours(value.getHours(), value.getMinutes());
    }
    onConfirm(pickedDate);
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div className="system-dialog">
        <form data-testid="system-date-picker" onSubmit={handleSubmit}>
          <label>
            {title}
            <input
              required
              type={mode}
              value={text}
              max={formatLimit(maximumDate)}
              onChange={event => setText(event.target.value)}
            />
          </label>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">OK</button>
        </form>
      </div>
    </Modal>
  );
}
