import type { ReactElement } from 'react';
import { Avatar } from '../../../components/common';
import type { Client } from '../../../database/records';
import type { AccentName } from '../../../theme';

const ACCENTS: AccentName[] = [
  'emerald',
  'blue',
  'violet',
  'cyan',
  'orange',
  'rose',
];

/** The tint follows from the name, so a client keeps it on every screen. */
export function ClientAvatar({
  client,
  size = 38,
}: {
  client: Client;
  size?: number;
}): ReactElement {
  const codeUnitSum = [...client.name].reduce(
    (sum, letter) => sum + letter.charCodeAt(0),
    0,
  );
  return (
    <Avatar
      name={client.name}
      size={size}
      accent={ACCENTS[codeUnitSum % ACCENTS.length]}
    />
  );
}
