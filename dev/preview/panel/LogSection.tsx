import type { ReactElement, ReactNode } from 'react';

interface LogSectionProps {
  title: string;
  emptyText: string;
  rows: ReactNode[];
}

export function LogSection({
  title,
  emptyText,
  rows,
}: LogSectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {rows.length === 0 ? (
        <p>{emptyText}</p>
      ) : (
        <ul>
          {rows.map((row, index) => (
            <li key={index}>{row}</li>
          ))}
        </ul>
      )}
    </section>
  );
}
