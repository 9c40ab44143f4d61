import { buildTask } from '../../../test/support/recordBuilders';
import { toTaskDraft, toTaskValues } from './taskSchema';

it.each([
  ['2027-01-10T14:20', '2027-01-10', '15:00'],
  ['2027-01-10T05:00', '2027-01-10', '10:00'],
  ['2027-01-10T23:30', '2027-01-11', '10:00'],
])(
  'makes a task created at %s due on %s at %s',
  (localTime, dueDate, dueTime) => {
    expect(toTaskValues({}, new Date(localTime))).toMatchObject({
      dueDate,
      dueTime,
    });
  },
);

it.each(['2027-02-15T20:36:00.000Z', null])(
  'keeps the due time %s through the form',
  due => {
    expect(toTaskDraft(toTaskValues(buildTask({ due }), new Date())).due).toBe(
      due,
    );
  },
);
