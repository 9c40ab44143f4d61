import type { Client, Policy, Task } from '../../src/database/records';
import { addCalendarDays } from '../../src/utils/dates';
import { buildClient, buildPolicy, buildTask } from './recordBuilders';

const GIVEN_NAMES =
  'Asha Rohit Meera Imran Kamlesh Pooja Harpreet Bhavesh आशा सुनीता कमलेश મીરા ભાવેશ'.split(
    ' ',
  );
const SURNAMES =
  'Patel Desai Shah Vora Sharma Joshi Singh Mehta शर्मा पटेल દેસાઈ'.split(' ');
const CITIES = 'Surat Navsari Vapi Bardoli Valsad સુરત Bharuch'.split(' ');

export interface ClientBook {
  clients: Client[];
  policies: Policy[];
  tasks: Task[];
}

/** A deterministic book in three scripts, with two policies a client, a task for every tenth, and dates spread over the year. */
export function buildClientBook(
  clientCount: number,
  today: string,
): ClientBook {
  const pickItem = (items: string[], index: number): string =>
    items[index % items.length] ?? '';
  const clients = Array.from({ length: clientCount }, (_, index) =>
    buildClient({
      name: `${pickItem(GIVEN_NAMES, index)} ${pickItem(GIVEN_NAMES, Math.floor(index / 143))} ${pickItem(SURNAMES, index)}`,
      phone: `+91${9_000_000_000 + index * 9973}`,
      city: pickItem(CITIES, index),
      dob: addCalendarDays('1965-01-01', (index * 37) % 14_000),
      anniversaryDate: addCalendarDays('1995-01-01', (index * 53) % 9000),
    }),
  );
  const policies = [...clients, ...clients].map((client, index) =>
    buildPolicy({
      clientId: client.id,
      policyNo: String(860_000_000 + index * 131),
      nextDue: addCalendarDays(today, (index % 395) - 30),
      maturityDate: addCalendarDays(today, index % 7300),
    }),
  );
  const tasks = clients
    .filter((_, index) => index % 10 === 0)
    .map((client, index) =>
      buildTask({
        clientId: client.id,
        due: `${addCalendarDays(today, (index % 90) - 30)}T10:30:00.000Z`,
      }),
    );
  return { clients, policies, tasks };
}
